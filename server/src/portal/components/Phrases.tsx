import type { FC } from 'hono/jsx';

/** Shows text whose phrases are separated by " · ", and wraps it between phrases. */
export const Phrases: FC<{ text: string }> = ({ text }) => (
  <>
    {text.split(/(?<= ·) /).map(phrase => (
      <>
        <span class="phrase">{phrase}</span>{' '}
      </>
    ))}
  </>
);
