/** A phone's system reads codes itself. */
export const prepareQrDecoder = async () => true;
