import { Parser } from 'htmlparser2';
import { formatListLine } from '../../domain/listLine';
import type { XmlAttributes } from '../io/parseXmlFile';
import { formatLinkSuffix } from './formatLinkSuffix';

const BLOCK_TAG =
  /^(?:div|p|h[1-6]|ul|ol|li|dl|dt|dd|table|tr|caption|pre|blockquote|hr|address|center|section|article)$/;
const HIDDEN_TAG = /^(?:style|script|head|title)$/;
const PREFORMATTED_STYLE = /white-space:\s*pre|-en-codeblock:\s*true/;
const MAX_INDENT_DEPTH = 20;

/** Called for each visible element. Returning "skip" leaves out the element's content. */
export type ElementListener = (name: string, attributes: XmlAttributes) => 'skip' | 'convert';

interface OpenElement {
  readonly isHidden: boolean;
  readonly isPreformatted: boolean;
}

/** Converts HTML to plain lines, with list markers, table cell separators and link addresses. */
export class HtmlTextConverter {
  private readonly lines: string[] = [];
  private readonly openElements: OpenElement[] = [];
  private readonly openLists: { isOrdered: boolean; itemCount: number }[] = [];
  private openLink: { href: string; text: string } | null = null;
  private lineParts: string[] = [];
  /** False while the current line holds only indentation. */
  private hasLineText = false;
  /** The bullet, number or checkbox that starts the current line. */
  private lineMarker = '';
  /** Set at a block boundary, and applied by the next content unless a table cell cancels it. */
  private pendingSeparator: 'none' | 'line' | 'cell' = 'none';
  private rowCellCount = 0;

  private readonly parser = new Parser(
    {
      onopentag: (name, attributes) => this.openElement(name, attributes),
      onclosetag: (name) => this.closeElement(name),
      ontext: (text) => this.convertText(text),
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  );

  constructor(private readonly onElement: ElementListener = () => 'convert') {}

  writeHtml(chunk: string): void {
    this.parser.write(chunk);
  }

  /** At the start of a line the checkbox replaces the bullet; after text it is written in place. */
  addCheckbox(isChecked: boolean): void {
    if (this.pendingSeparator === 'line') this.endLine();
    const checkbox = formatListLine({ text: '', isChecked });
    if (this.hasLineText) this.appendText(checkbox);
    else this.lineMarker = checkbox;
  }

  addTaskLine(isChecked: boolean, text: string): void {
    this.endLine();
    this.addCheckbox(isChecked);
    this.appendText(text);
  }

  finishText(): string {
    this.parser.end();
    this.endLine();
    return this.lines.join('\n').replace(/^\n+/, '').trimEnd();
  }

  private openElement(name: string, attributes: XmlAttributes): void {
    const parent = this.openElements.at(-1);
    const isVisible = parent?.isHidden !== true && !HIDDEN_TAG.test(name);
    if (isVisible) this.startLayout(name, attributes);
    const isSkipped = isVisible && this.onElement(name, attributes) === 'skip';
    if (isSkipped) this.endLayout(name);
    this.openElements.push({
      isHidden: !isVisible || isSkipped,
      isPreformatted:
        parent?.isPreformatted === true ||
        name === 'pre' ||
        PREFORMATTED_STYLE.test(attributes.style ?? ''),
    });
  }

  private closeElement(name: string): void {
    if (this.openElements.pop()?.isHidden === false) this.endLayout(name);
  }

  private startLayout(name: string, attributes: XmlAttributes): void {
    if (BLOCK_TAG.test(name) && this.pendingSeparator !== 'cell') this.pendingSeparator = 'line';
    switch (name) {
      case 'br':
        return this.breakLine();
      case 'hr':
        return this.appendText('---');
      case 'a':
        this.openLink = { href: attributes.href ?? '', text: '' };
        return;
      case 'ul':
      case 'ol': {
        this.endLine();
        const itemCount = (Number(attributes.start) || 1) - 1;
        this.openLists.push({ isOrdered: name === 'ol', itemCount });
        return;
      }
      case 'li':
        return this.startListItem();
      case 'tr':
        this.rowCellCount = 0;
        return this.endLine();
      case 'td':
      case 'th':
        return this.startTableCell();
    }
  }

  private endLayout(name: string): void {
    if (name === 'a' && this.openLink !== null) {
      const { text, href } = this.openLink;
      this.openLink = null;
      this.appendText(formatLinkSuffix(text, href));
    }
    if (name === 'li' || name === 'tr' || name === 'ul' || name === 'ol') this.endLine();
    if (name === 'ul' || name === 'ol') this.openLists.pop();
    if (!BLOCK_TAG.test(name)) return;
    // The marker of an empty item must not pass to the text that follows it.
    if (this.lineParts.length === 0) this.lineMarker = '';
    if (this.pendingSeparator !== 'cell') this.pendingSeparator = 'line';
  }

  private startListItem(): void {
    this.endLine();
    const list = this.openLists.at(-1);
    if (list !== undefined) list.itemCount += 1;
    this.lineMarker = list?.isOrdered ? `${list.itemCount}. ` : '- ';
  }

  private startTableCell(): void {
    // A separator that is still pending belongs to an empty cell, which keeps its column.
    if (this.pendingSeparator === 'cell') this.lineParts.push(' |');
    if (this.rowCellCount > 0) this.pendingSeparator = 'cell';
    this.rowCellCount += 1;
  }

  private convertText(text: string): void {
    const element = this.openElements.at(-1);
    if (element?.isHidden) return;
    if (element?.isPreformatted) {
      for (const [index, line] of text.split('\n').entries()) {
        if (index > 0) this.breakLine();
        this.appendText(line);
      }
      return;
    }
    const collapsedText = text.replace(/[ \t\r\n]+/g, ' ');
    const isAfterSpace =
      this.pendingSeparator !== 'none' || (this.lineParts.at(-1) ?? ' ').endsWith(' ');
    this.appendText(isAfterSpace ? collapsedText.replace(/^ /, '') : collapsedText);
  }

  private appendText(text: string): void {
    if (text === '') return;
    if (this.pendingSeparator === 'line') this.endLine();
    if (this.pendingSeparator === 'cell') this.lineParts.push(' | ');
    this.pendingSeparator = 'none';
    this.lineParts.push(text);
    this.hasLineText ||= text.trim() !== '';
    if (this.openLink !== null) this.openLink.text += text;
  }

  /** Unlike endLine, it produces a blank line when the current line is empty. */
  private breakLine(): void {
    if (this.pendingSeparator === 'cell') return;
    if (this.pendingSeparator === 'line') this.endLine();
    if (this.lineParts.length === 0) this.lines.push('');
    this.endLine();
  }

  private endLine(): void {
    this.pendingSeparator = 'none';
    if (this.lineParts.length === 0) return;
    const depth = Math.min(Math.max(this.openLists.length - 1, 0), MAX_INDENT_DEPTH);
    const text = this.lineParts.join('').replaceAll('\u00a0', ' ').trimEnd();
    this.lines.push('  '.repeat(depth) + this.lineMarker + text);
    this.lineParts = [];
    this.hasLineText = false;
    this.lineMarker = '';
  }
}
