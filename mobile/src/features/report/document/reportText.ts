export const REPORT_DISCLAIMER =
  'Everything here was entered by the member and has not been checked by a clinician. A day with nothing logged is not a day with nothing taken, eaten or felt. Protein figures are estimates. Evenweek is a wellness tool, not a medical device: it does not diagnose, never recommends a dose, and is not affiliated with any medicine maker.';
