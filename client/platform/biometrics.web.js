export const hasBiometrics = async () => false;

export const confirmIdentity = async () => false;
