// A browser hands over the original.
export const asHandedOver = (image) => image;
