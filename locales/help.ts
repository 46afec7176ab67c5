import fuzzysort from 'fuzzysort';

import { helpPages as germanPages } from './de/helpPages';
import { helpPages as englishPages } from './en/helpPages';
import type { Language } from './language';

export type HelpTopic = keyof typeof germanPages;

interface HelpPage {
  topic: HelpTopic;
  title: string;
  /** Markdown. */
  body: string;
}

const PAGES = { de: germanPages, en: englishPages };
const TOPICS = Object.keys(germanPages) as HelpTopic[];
/** Below this score, a match is only letters scattered over a long page. */
const MIN_SCORE = 0.3;

export function getHelpPage(language: Language, topic: HelpTopic): HelpPage {
  return { topic, ...PAGES[language][topic] };
}

/** Lists the matching pages, best first. An empty query lists all. */
export function searchHelp(language: Language, query: string): HelpPage[] {
  const pages = TOPICS.map((topic) => getHelpPage(language, topic));
  if (query.trim() === '') return pages;
  return fuzzysort
    .go(query, pages, { keys: ['title', 'body'], threshold: MIN_SCORE, limit: pages.length })
    .map(({ obj }) => obj);
}
