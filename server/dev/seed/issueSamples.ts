import type { IssueCategory, IssueType } from '../../src/domain/issues.ts';
import type { DoorstepSubject } from '../drawDoorstep.ts';

export interface IssueSample {
  type: IssueType;
  category: IssueCategory;
  /** Every seeded building has these unit numbers. */
  unitNumber: string;
  note: string;
  photoSubjects: DoorstepSubject[];
}

export const HAZARD_SAMPLE: IssueSample = {
  type: 'other',
  category: 'hazard',
  unitNumber: '105',
  note: 'Broken glass spilled from a torn bag across the walkway.',
  photoSubjects: ['bags'],
};

export const ISSUE_SAMPLES: IssueSample[] = [
  {
    type: 'debris',
    category: 'mattress',
    unitNumber: '204',
    note: 'Mattress against the wall, blocking half the walkway.',
    photoSubjects: ['mattress', 'boxes'],
  },
  {
    type: 'violation',
    category: 'leaking',
    unitNumber: '202',
    note: 'Bag leaked onto the breezeway.',
    photoSubjects: ['bags'],
  },
  {
    type: 'violation',
    category: 'bin_left_out',
    unitNumber: '103',
    note: 'Still outside from the night before.',
    photoSubjects: ['bin'],
  },
  {
    type: 'violation',
    category: 'boxes_not_flattened',
    unitNumber: '106',
    note: '',
    photoSubjects: ['boxes'],
  },
  {
    type: 'violation',
    category: 'too_many_bags',
    unitNumber: '202',
    note: 'Took two bags and left the rest.',
    photoSubjects: ['bags'],
  },
  {
    type: 'debris',
    category: 'boxes',
    unitNumber: '201',
    note: 'Moving boxes stacked next to the stairs.',
    photoSubjects: ['boxes', 'bags', 'bin'],
  },
  {
    type: 'violation',
    category: 'untied',
    unitNumber: '101',
    note: '',
    photoSubjects: ['bags'],
  },
];
