export * from './planTag';
