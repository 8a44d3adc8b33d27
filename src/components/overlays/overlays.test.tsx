import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../Button';
import { ActionSheet } from './ActionSheet';
import { BottomSheet } from './BottomSheet';
import { useToast } from './ToastProvider';

jest.useFakeTimers();

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function SiblingSheets({ visibleTitles }: { visibleTitles: string[] }) {
  return ['First', 'Second'].map(title => (
    <BottomSheet
      key={title}
      title={title}
      visible={visibleTitles.includes(title)}
      onClose={jest.fn()}
    />
  ));
}

describe('BottomSheet', () => {
  it('asks to close on the Android back button', () => {
    const onClose = jest.fn();
    renderComponent(<BottomSheet visible title="Unit 101" onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps its last content during the exit animation', () => {
    renderComponent(
      <BottomSheet visible title="Unit 101" onClose={jest.fn()} />,
    );

    screen.rerender(
      <BottomSheet visible={false} title="" onClose={jest.fn()} />,
    );

    expect(
      screen.getByText('Unit 101', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('is presented only after a closing sibling has been dismissed', () => {
    renderComponent(<SiblingSheets visibleTitles={['First']} />);

    screen.rerender(<SiblingSheets visibleTitles={['Second']} />);
    expect(screen.queryByText('Second')).not.toBeOnTheScreen();
    advanceTime(500);

    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('is presented again when the sibling that replaced it closes', () => {
    renderComponent(<SiblingSheets visibleTitles={['First']} />);
    screen.rerender(<SiblingSheets visibleTitles={['First', 'Second']} />);
    advanceTime(500);
    expect(screen.queryByText('First')).not.toBeOnTheScreen();

    screen.rerender(<SiblingSheets visibleTitles={['First']} />);
    advanceTime(500);

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('presents a nested sheet without closing its parent', () => {
    renderComponent(
      <BottomSheet visible title="Parent" onClose={jest.fn()}>
        <BottomSheet visible title="Child" onClose={jest.fn()} />
      </BottomSheet>,
    );

    expect(screen.getByText('Parent')).toBeOnTheScreen();
    expect(screen.getByText('Child')).toBeOnTheScreen();
  });
});

describe('ActionSheet', () => {
  function ShareSheet({ onShare }: { onShare: () => void }) {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ActionSheet
        title="Report"
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={[{ label: 'Share', icon: 'share', onPress: onShare }]}
      />
    );
  }

  it('runs the selected action once, after it has been dismissed', () => {
    const onShare = jest.fn();
    renderComponent(<ShareSheet onShare={onShare} />);

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    expect(onShare).not.toHaveBeenCalled();
    advanceTime(500);

    expect(onShare).toHaveBeenCalledTimes(1);
  });
});

describe('toast', () => {
  function SaveButton() {
    const { showToast } = useToast();
    return <Button label="Save" onPress={() => showToast('Saved')} />;
  }

  it('disappears after its timeout', () => {
    renderComponent(<SaveButton />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    advanceTime(4_000);

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  it('is drawn once while a sheet is open', () => {
    renderComponent(
      <BottomSheet visible title="Unit 101" onClose={jest.fn()}>
        <SaveButton />
      </BottomSheet>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getAllByText('Saved')).toHaveLength(1);
  });
});
