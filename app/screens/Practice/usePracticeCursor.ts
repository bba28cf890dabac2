import { useMemo, useState } from 'react';

import {
  getDefaultMode,
  getUnits,
  PRACTICE_MODES,
  type PracticeMode,
} from '@/domain/practiceUnits';
import type { MarkResult } from '@/domain/progress/records';
import { getCheckedUnitIds, setCheckedUnitIds } from '@/stores/checkedUnits';

import type { PracticeItem, PracticeSessionProps } from './types';

interface Position {
  itemIndex: number;
  mode: PracticeMode;
  unitIndex: number;
}

/** Moves through a session's cards and each card's units, and applies the child's marks. */
export function usePracticeCursor<Item extends PracticeItem>({
  items,
  initialIndex = 0,
  stage,
  onMark,
}: PracticeSessionProps<Item>) {
  function getItemStart(itemIndex: number): Position {
    const item = items[itemIndex];
    const mode = item ? getDefaultMode(item.card, stage) : 'sentence';
    return { itemIndex, mode, unitIndex: 0 };
  }

  const [position, setPosition] = useState(() => getItemStart(initialIndex));
  const [checkedCardIds, setCheckedCardIds] = useState<string[]>([]);
  const { itemIndex, mode } = position;
  const item = items[itemIndex];
  const { card, cardSet } = item ?? {};

  const unitsByMode = useMemo(() => {
    const getModeUnits = (name: PracticeMode) =>
      card && cardSet ? getUnits(card, cardSet, name) : [];
    return {
      word: getModeUnits('word'),
      sentence: getModeUnits('sentence'),
      paragraph: getModeUnits('paragraph'),
    };
  }, [card, cardSet]);
  const units = unitsByMode[mode];
  const unitIndex = Math.min(position.unitIndex, units.length - 1);
  const unit = units[unitIndex];

  function moveToItem(index: number) {
    setPosition(getItemStart(index));
  }

  function moveBy(offset: 1 | -1) {
    if (units[unitIndex + offset]) setPosition({ ...position, unitIndex: unitIndex + offset });
    else moveToItem(itemIndex + offset);
  }

  function setMode(nextMode: PracticeMode) {
    setPosition({ ...position, mode: nextMode, unitIndex: 0 });
  }

  function mark(result: MarkResult) {
    if (!item || !unit) return;
    if (unit.isTemporary) {
      if (result === 'again') return;
      // After its last word the child reads the card itself.
      return unitIndex < units.length - 1 ? moveBy(1) : moveToItem(itemIndex);
    }
    const otherCheckedIds = getCheckedUnitIds(item.card.id, stage).filter((id) => id !== unit.id);
    if (result === 'again') {
      setCheckedUnitIds(item.card.id, stage, otherCheckedIds);
      return onMark(item, 'again');
    }

    const checkedIds = [...otherCheckedIds, unit.id];
    const uncheckedIndexes = [...units.keys()].filter(
      (index) => !checkedIds.includes(units[index]!.id),
    );
    const nextIndex = uncheckedIndexes.find((index) => index > unitIndex) ?? uncheckedIndexes[0];
    if (nextIndex !== undefined) {
      setCheckedUnitIds(item.card.id, stage, checkedIds);
      return setPosition({ ...position, unitIndex: nextIndex });
    }
    setCheckedUnitIds(item.card.id, stage, []);
    setCheckedCardIds([...new Set([...checkedCardIds, item.card.id])]);
    onMark(item, 'checked');
    moveToItem(itemIndex + 1);
  }

  return {
    ...position,
    item,
    unit,
    unitIndex,
    unitCount: units.length,
    availableModes: PRACTICE_MODES.filter((name) => unitsByMode[name].length > 0),
    checkedCount: checkedCardIds.length,
    hasPrevious: itemIndex > 0 || unitIndex > 0,
    hasNext: itemIndex < items.length - 1 || unitIndex < units.length - 1,
    moveBy,
    moveToItem,
    setMode,
    mark,
  };
}

export type PracticeCursor = ReturnType<typeof usePracticeCursor>;
