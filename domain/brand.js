export const APP_NAME = 'Business Suite';
