export const APP_NAME = 'Business Suite';

// What the phone app's own links start with.
export const APP_SCHEME = 'businesssuite';
