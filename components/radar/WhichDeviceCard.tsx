import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSearch } from '@/lib/hooks/useSearch';

import { CandidateList } from './CandidateList';

const WORDING = {
  unnamed: [
    'Is this it?',
    'It fell silent just as a similar device appeared. It may have changed its address.',
  ],
  one: [
    'Is this it?',
    'Yours is not heard, but another device has its name and maker. It may be the other earbud, or someone else’s.',
  ],
  several: [
    'Which one is yours?',
    'More than one device has its name and maker. Follow one, and switch if it leads you astray.',
  ],
} as const;

export function WhichDeviceCard(): ReactNode {
  const [title, text] = useSearch(({ active, match }) => {
    if (active?.target.advertisedName === null) return WORDING.unnamed;
    return match.candidates.length === 1 ? WORDING.one : WORDING.several;
  });
  return (
    <Card className="grow justify-center">
      <Text role="heading" variant="display" className="text-2xl">
        {title}
      </Text>
      <Text className="text-muted-foreground">{text}</Text>
      <CandidateList />
    </Card>
  );
}
