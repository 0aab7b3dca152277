import highlightJs from 'highlight.js/lib/core';
import bash from 'highlight.js/lib/languages/bash';
import cpp from 'highlight.js/lib/languages/cpp';
import csharp from 'highlight.js/lib/languages/csharp';
import css from 'highlight.js/lib/languages/css';
import diff from 'highlight.js/lib/languages/diff';
import go from 'highlight.js/lib/languages/go';
import ini from 'highlight.js/lib/languages/ini';
import java from 'highlight.js/lib/languages/java';
import json from 'highlight.js/lib/languages/json';
import kotlin from 'highlight.js/lib/languages/kotlin';
import php from 'highlight.js/lib/languages/php';
import python from 'highlight.js/lib/languages/python';
import ruby from 'highlight.js/lib/languages/ruby';
import rust from 'highlight.js/lib/languages/rust';
import sql from 'highlight.js/lib/languages/sql';
import swift from 'highlight.js/lib/languages/swift';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';

export type SyntaxRole = 'keyword' | 'string' | 'number' | 'comment' | 'title' | 'type' | 'removed';

export interface SyntaxToken {
  text: string;
  role: SyntaxRole | undefined;
}

// prettier-ignore
const GRAMMARS = {
  bash, cpp, csharp, css, diff, go, ini, java, json, kotlin, php, python, ruby, rust, sql, swift,
  typescript, xml, yaml,
};

/** Some grammars take quadratic time on one long line, such as minified code. */
const LONG_LINE_PATTERN = /^.{1000}/m;

const ROLES_BY_SCOPE: Record<string, SyntaxRole> = {
  keyword: 'keyword',
  literal: 'number',
  number: 'number',
  symbol: 'number',
  string: 'string',
  regexp: 'string',
  addition: 'string',
  deletion: 'removed',
  comment: 'comment',
  meta: 'comment',
  title: 'title',
  section: 'title',
  name: 'title',
  'selector-tag': 'title',
  'selector-class': 'title',
  attribute: 'type',
  built_in: 'type',
  type: 'type',
  variable: 'type',
};

/** highlight.js returns HTML that has only `span` elements and these five entities. */
const MARKUP_PATTERN = /<span class="(?:hljs-)?([\w-]+)[^>]*>|<\/span>|([^<]+)/g;
const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#x27;': "'",
};

for (const [name, grammar] of Object.entries(GRAMMARS)) highlightJs.registerLanguage(name, grammar);
highlightJs.registerAliases(['javascript', 'js', 'jsx', 'mjs', 'cjs'], {
  languageName: 'typescript',
});
highlightJs.registerAliases(['shell', 'console'], { languageName: 'bash' });
highlightJs.registerAliases('c', { languageName: 'cpp' });

function parseMarkup(html: string): SyntaxToken[] {
  const tokens: SyntaxToken[] = [];
  const openRoles: (SyntaxRole | undefined)[] = [];

  for (const [, scope, escapedText] of html.matchAll(MARKUP_PATTERN)) {
    if (scope !== undefined) {
      openRoles.push(ROLES_BY_SCOPE[scope] ?? openRoles.at(-1));
    } else if (escapedText !== undefined) {
      const text = escapedText.replace(
        /&#?\w+;/g,
        entity => CHARACTERS_BY_ENTITY[entity] ?? entity,
      );
      tokens.push({ text, role: openRoles.at(-1) });
    } else {
      openRoles.pop();
    }
  }
  return tokens;
}

/** `language` is a language name or a file extension. Code in any other language is one token. */
export function highlightCode(code: string, language: string): SyntaxToken[] {
  if (!highlightJs.getLanguage(language)?.name || LONG_LINE_PATTERN.test(code)) {
    return [{ text: code, role: undefined }];
  }
  return parseMarkup(highlightJs.highlight(code, { language, ignoreIllegals: true }).value);
}

export function getFileExtension(path: string): string {
  return /\.(\w+)$/.exec(path)?.[1] ?? '';
}
