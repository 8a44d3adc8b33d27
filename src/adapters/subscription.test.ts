import { createBufferedEmitter } from './subscription';

describe('createBufferedEmitter', () => {
  it('delivers a value emitted before the first subscription', () => {
    const emitter = createBufferedEmitter<string>();
    const listener = jest.fn();
    emitter.emit('launch');

    emitter.subscribe(listener);

    expect(listener.mock.calls).toEqual([['launch']]);
  });

  it('does not repeat a delivered value for a later subscriber', () => {
    const emitter = createBufferedEmitter<string>();
    const laterListener = jest.fn();
    emitter.emit('launch');
    emitter.subscribe(() => {});

    emitter.subscribe(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });
});
