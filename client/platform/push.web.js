export const getPushToken = async () => null;

export const stopPushes = () => {};

export const onPushOpened = () => () => {};
