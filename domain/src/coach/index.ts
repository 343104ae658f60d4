export * from './emergencyContacts';
