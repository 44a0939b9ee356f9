export const DEMO_EMAIL = 'demo@chainring.test';
