import type { FC } from 'hono/jsx';

/** Shows text whose phrases are separated by " · ". A line break replaces a separator. */
export const Phrases: FC<{ text: string }> = ({ text }) => (
  <span class="phrases">
    {text.split(' · ').map((phrase, index) => (
      <span>
        {index > 0 && <span class="phrase-separator"> · </span>}
        {phrase}
      </span>
    ))}
  </span>
);
