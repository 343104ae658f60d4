module.exports = function setTimeZone() {
  process.env.TZ = 'UTC';
};
