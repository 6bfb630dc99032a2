export const getPushToken = async () => null;

export const onPushOpened = () => () => {};
