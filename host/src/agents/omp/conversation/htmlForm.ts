import { type ChildNode, type Element, isTag, isText } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';

const CONTROL_TAGS = ['input', 'select', 'textarea'];
const UNRENDERED_TAGS = ['button', 'head', 'script', 'style', 'svg', 'template'];
const INLINE_TAGS = [
  'a',
  'b',
  'code',
  'em',
  'i',
  'kbd',
  'mark',
  'small',
  'span',
  'strong',
  'td',
  'th',
];
const IGNORED_INPUT_TYPES = ['button', 'file', 'hidden', 'image', 'reset', 'submit'];

interface FormOption {
  label: string;
  /** A card of a `<booldeck>` is answered with a boolean. */
  value: string | boolean;
}

export type FormField = { name: string; question: string } & (
  | { kind: 'radio' | 'checkbox' | 'select' | 'multiSelect' | 'card'; options: FormOption[] }
  | { kind: 'text'; isNumeric: boolean; isRequired: boolean; defaultValue: string }
);

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function joinLines(...parts: string[]): string {
  return parts.filter(part => part !== '').join('\n');
}

/** The text of `node`, without the options and contents of the controls in it. */
function getLabelText(node: ChildNode): string {
  if (isText(node)) return node.data;
  if (!isTag(node) || [...CONTROL_TAGS, ...UNRENDERED_TAGS].includes(node.name)) return '';
  const text = node.attribs.alt ?? node.children.map(getLabelText).join('');
  return INLINE_TAGS.includes(node.name) ? text : ` ${text} `;
}

function findEnclosingLabel({ parent }: Element): Element | undefined {
  if (!parent || !isTag(parent)) return undefined;
  return parent.name === 'label' ? parent : findEnclosingLabel(parent);
}

/** Reads a form in document order. The text since the previous field is the next field's question. */
class FormReader {
  private readonly fields: FormField[] = [];
  private readonly labelsByControl = new Map<Element, ChildNode>();
  private readonly labels = new Set<ChildNode>();
  private pendingText = '';

  constructor(private readonly nodes: ChildNode[]) {
    const labelElements = DomUtils.getElementsByTagName('label', nodes);
    for (const control of DomUtils.findAll(({ name }) => CONTROL_TAGS.includes(name), nodes)) {
      const { id, type } = control.attribs;
      const isOption = type === 'radio' || type === 'checkbox';
      const followingText =
        isOption && control.next && isText(control.next) ? control.next : undefined;
      const label =
        labelElements.find(({ attribs }) => id !== undefined && attribs.for === id) ??
        findEnclosingLabel(control) ??
        followingText;
      if (!label) continue;
      this.labelsByControl.set(control, label);
      this.labels.add(label);
    }
  }

  readFields(): FormField[] {
    this.readNodes(this.nodes);
    const lastField = this.fields.at(-1);
    if (lastField) lastField.question = joinLines(lastField.question, this.flushText());
    return this.fields;
  }

  private flushText(): string {
    const lines = this.pendingText.split('\n').map(collapseSpaces);
    this.pendingText = '';
    return joinLines(...lines);
  }

  private readNodes(nodes: ChildNode[]): void {
    for (const node of nodes) {
      if (this.labels.has(node))
        this.readNodes(DomUtils.findAll(({ name }) => CONTROL_TAGS.includes(name), [node]));
      else if (isText(node)) this.pendingText += node.data.replace(/\s+/g, ' ');
      else if (isTag(node)) this.readElement(node);
    }
  }

  private readElement(element: Element): void {
    const { name, children } = element;
    if (UNRENDERED_TAGS.includes(name)) return;
    if (CONTROL_TAGS.includes(name)) return this.readControl(element);
    if (name === 'card') return this.readCard(element);

    const separator = INLINE_TAGS.includes(name) ? '' : '\n';
    this.pendingText += separator + (element.attribs.alt ?? '');
    if (name === 'pre') this.pendingText += DomUtils.textContent(element);
    else this.readNodes(children);
    this.pendingText += name === 'td' || name === 'th' ? ' ' : separator;
  }

  private readCard(card: Element): void {
    const { name } = card.attribs;
    if (!name) return;
    const deck = card.parent && isTag(card.parent) ? card.parent.attribs : {};
    const options = [
      { label: card.attribs.yes ?? deck.yes ?? 'Yes', value: true },
      { label: card.attribs.no ?? deck.no ?? 'No', value: false },
    ];
    const question = joinLines(this.flushText(), collapseSpaces(getLabelText(card)) || name);
    this.fields.push({ kind: 'card', name, question, options });
  }

  private readControl(control: Element): void {
    const { name, disabled, placeholder, value } = control.attribs;
    const type = control.attribs.type?.toLowerCase() ?? 'text';
    if (!name || disabled !== undefined || IGNORED_INPUT_TYPES.includes(type)) return;

    const labelNode = this.labelsByControl.get(control);
    const label = labelNode ? collapseSpaces(getLabelText(labelNode)) : '';
    if (type === 'radio' || type === 'checkbox') {
      return this.addOption(type, name, { label: label || value || name, value: value ?? 'on' });
    }

    const question = joinLines(this.flushText(), label) || placeholder || name;
    if (control.name === 'select') return this.addSelect(control, name, question);
    this.fields.push({
      kind: 'text',
      name,
      question,
      isNumeric: type === 'number' || type === 'range',
      isRequired: control.attribs.required !== undefined,
      defaultValue: value ?? DomUtils.textContent(control).trim(),
    });
  }

  private addOption(kind: 'radio' | 'checkbox', name: string, option: FormOption): void {
    const text = this.flushText();
    const group = this.fields.find(field => field.kind === kind && field.name === name);
    if (group?.kind !== kind) {
      this.fields.push({ kind, name, question: text, options: [option] });
      return;
    }
    group.question = joinLines(group.question, text);
    group.options.push(option);
  }

  private addSelect(select: Element, name: string, question: string): void {
    const options = DomUtils.getElementsByTagName('option', select)
      .filter(({ attribs }) => attribs.disabled === undefined && attribs.value !== '')
      .map(option => {
        const label = collapseSpaces(DomUtils.textContent(option));
        return { label, value: option.attribs.value ?? label };
      });
    const kind = select.attribs.multiple === undefined ? 'select' : 'multiSelect';
    if (options.length > 0) this.fields.push({ kind, name, question, options });
  }
}

/** Returns the named fields of the HTML that OMP's `ask` tool shows. */
export function parseHtmlForm(html: string): FormField[] {
  const document = parseDocument(html);
  const [form = document] = DomUtils.getElementsByTagName('form', document);
  return new FormReader(form.children).readFields();
}
