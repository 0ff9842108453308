import { asData } from './wording';

/**
 * Opens the model's reply to `message`, in ChatML. The recommended models reason far better in
 * their chat format, and any other can follow it as a pattern.
 */
export const replyTo = (message: string): string =>
  `<|im_start|>user\n${asData(message)}<|im_end|>\n<|im_start|>assistant\n`;

export const exchange = (message: string, reply: string): string =>
  `${replyTo(message)}${reply}<|im_end|>\n`;
