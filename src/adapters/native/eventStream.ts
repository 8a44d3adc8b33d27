import { createParser } from 'eventsource-parser';
import type { EventStream } from '../eventStream';

/** XMLHttpRequest keeps the whole response in memory, so a connection ends at this length. */
const MAX_RESPONSE_LENGTH = 500_000;

/** Uses XMLHttpRequest because React Native's `fetch` cannot stream a response. */
export const eventStream: EventStream = {
  connect({ url, accessToken, eventTypes = [], onOpen, onEvent, onClose }) {
    const request = new XMLHttpRequest();
    let parsedLength = 0;
    let isClosed = false;

    const parser = createParser({
      onEvent({ event: type = 'message', data }) {
        if (!isClosed && (type === 'message' || eventTypes.includes(type))) {
          onEvent({ type, data });
        }
      },
    });

    function disconnect(): void {
      isClosed = true;
      request.abort();
    }

    function reportClose(errorStatus: number | null): void {
      if (!isClosed) {
        disconnect();
        onClose(errorStatus);
      }
    }

    request.onreadystatechange = () => {
      if (request.readyState !== request.HEADERS_RECEIVED) {
        return;
      }
      if (request.status === 200) {
        onOpen();
      } else {
        reportClose(request.status);
      }
    };
    request.onprogress = () => {
      const { responseText } = request;
      parser.feed(responseText.slice(parsedLength));
      parsedLength = responseText.length;
      if (parsedLength > MAX_RESPONSE_LENGTH) {
        reportClose(null);
      }
    };
    request.onloadend = () => reportClose(null);

    request.open('GET', url);
    request.setRequestHeader('Accept', 'text/event-stream');
    request.setRequestHeader('Authorization', `Bearer ${accessToken}`);
    request.send();
    return disconnect;
  },
};
