import type { FC, PropsWithChildren } from 'hono/jsx';
import { close, downloadOutline, expandOutline } from 'ionicons/icons';
import type { Photo } from '../../features/media/schemas.ts';
import { Icon } from './Icon.tsx';
import { Phrases } from './Phrases.tsx';

interface PhotoButtonProps {
  photo: Photo;
  title: string;
  /** Shows the full image instead of the thumbnail. */
  isLarge?: boolean;
  /** Keeps element ids unique when a page shows one photo twice. */
  idPrefix?: string;
}

/** A thumbnail that opens its photo in a viewer. `children` form the viewer's caption. */
export const PhotoButton: FC<PropsWithChildren<PhotoButtonProps>> = ({
  photo,
  title,
  isLarge,
  idPrefix = 'photo',
  children,
}) => {
  const viewerId = `${idPrefix}-${photo.photoKey}`;
  return (
    <>
      <button type="button" class="photo-button" popovertarget={viewerId}>
        <img
          class="thumbnail"
          src={isLarge ? photo.url : photo.thumbnailUrl}
          alt={`Open photo: ${title}`}
          loading="lazy"
        />
      </button>
      <div
        id={viewerId}
        class="photo-viewer"
        popover="auto"
        role="dialog"
        aria-label={title}
      >
        <img src={photo.url} alt={`Photo: ${title}`} loading="lazy" />
        <div class="stack">
          <div class="photo-viewer-heading">
            <strong>
              <Phrases text={title} />
            </strong>
            <button
              type="button"
              class="button"
              popovertarget={viewerId}
              popovertargetaction="hide"
              aria-label="Close"
            >
              <Icon source={close} />
            </button>
          </div>
          {children}
          <div class="cluster">
            <a class="button" href={photo.url} target="_blank">
              <Icon source={expandOutline} />
              Full size
            </a>
            <a class="button" href={photo.url} download={`${title}.jpg`}>
              <Icon source={downloadOutline} />
              Save
            </a>
          </div>
        </div>
      </div>
    </>
  );
};
