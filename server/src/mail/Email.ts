/** A message is written once, as blocks, and rendered as both text and HTML. */
export type Block =
  | { kind: 'paragraph' | 'quote' | 'code' | 'smallPrint'; text: string }
  | { kind: 'link'; text: string; url: string };

export type Email = {
  to: string;
  replyTo?: string;
  subject: string;
  heading: string;
  blocks: Block[];
  attachment?: { filename: string; content: Buffer };
};

export const paragraph = (text: string): Block => ({ kind: 'paragraph', text });
export const smallPrint = (text: string): Block => ({
  kind: 'smallPrint',
  text,
});
