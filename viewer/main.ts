import { readLink } from '@/core/link-reader';
import { readingAt } from '@/core/reading';

const link = readLink(location.hash.slice(1));
if (link) document.querySelector('#time')?.append(readingAt(link.run, Date.now()).time);
