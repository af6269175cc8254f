export * from './allPages';
