/** Markup that is already safe. Everything else is escaped on the way in. */
export class Markup {
  constructor(readonly text: string) {}
}

type Content = Markup | string | number | null | undefined | false | Content[];

const render = (content: Content): string => {
  if (content instanceof Markup) {
    return content.text;
  }
  if (Array.isArray(content)) {
    return content.map(render).join('');
  }
  return content || content === 0
    ? String(content).replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`)
    : '';
};

const compacted = new WeakMap<TemplateStringsArray, string[]>();

/** A template tag. It drops the template's own indentation, never the content's. */
export const html = (
  template: TemplateStringsArray,
  ...contents: Content[]
): Markup => {
  const parts =
    compacted.get(template) ??
    template.map(part => part.replace(/\s*\n\s*/g, ' '));
  compacted.set(template, parts);
  return new Markup(
    parts.map((part, index) => part + render(contents[index])).join(''),
  );
};
