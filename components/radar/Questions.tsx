import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/sheets/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useSearch } from '@/lib/hooks/useSearch';
import { candidatesQuestion, lookAlikeCount } from '@/lib/wording/radar';

import { CandidateList } from './CandidateList';

const ROWS_ON_SCREEN = 2;

const MAY_BE = { text: 'May be yours', no: 'Not mine', surface: 'bg-warning-surface' };
const GUESSES = {
  likeness: MAY_BE,
  choice: MAY_BE,
  handover: { text: 'Followed to a new signal', no: 'Undo', surface: 'bg-muted' },
};

interface StripProps {
  text: string;
  surface?: string;
  children: ReactNode;
}

function Strip({ text, surface = 'bg-muted', children }: StripProps): ReactNode {
  return (
    <View className={`flex-row flex-wrap items-center justify-end rounded-lg pl-3 ${surface}`}>
      <Text variant="label" className="grow basis-24 py-1">
        {text}
      </Text>
      <View className="flex-row">{children}</View>
    </View>
  );
}

const Answer = (props: { label: string; onPress(): void }): ReactNode => (
  <Button variant="ghost" size="small" {...props} />
);

function Guess(): ReactNode {
  const { search } = useApp();
  const { by, deviceId } = useSearch(({ match }) => ({ by: match.by, deviceId: match.deviceId }));
  const isShown = useSearch(
    ({ signal }) => signal.state === 'live' || (signal.state === 'silent' && signal.last !== null),
  );
  if (!isShown || by === null || by === 'address' || deviceId === null) return null;
  const { text, no, surface } = GUESSES[by];
  return (
    <Strip text={text} surface={surface}>
      <Answer label={no} onPress={() => search.ruleOut(deviceId)} />
      <Answer label="Yes, mine" onPress={search.confirm} />
    </Strip>
  );
}

function Rulings(): ReactNode {
  const { search } = useApp();
  // Once the right device is heard, a ruling against another no longer matters.
  const matters = useSearch(
    ({ match, signal }) => match.hasRulings && !(match.by === 'address' && signal.state === 'live'),
  );
  if (!matters) return null;
  return (
    <Strip text="Ignoring what you ruled out">
      <Answer label="Take back" onPress={search.takeBackRulings} />
    </Strip>
  );
}

/** Everything about which device this is. Without `hasRoom`, the candidates are one tap away in a sheet. */
export function Questions({ hasRoom }: { hasRoom: boolean }): ReactNode {
  const { count, question } = useSearch(({ match: { candidates } }) => ({
    count: candidates.length,
    question: candidatesQuestion(candidates),
  }));
  const [isChoosing, setChoosing] = useState(false);
  const open = (): void => setChoosing(true);
  const close = useCallback(() => setChoosing(false), []);
  return (
    <>
      <Guess />
      {count > 0 && hasRoom && (
        <Card className="gap-2 border-accent/40 py-2 pl-3 pr-0">
          <View className="flex-row items-center">
            <Text role="heading" variant="strong" className="flex-1">
              {question}
            </Text>
            {count > ROWS_ON_SCREEN && (
              <Button label={`All ${count}`} variant="ghost" size="small" className="-my-2" onPress={open} />
            )}
          </View>
          <CandidateList limit={ROWS_ON_SCREEN} />
        </Card>
      )}
      {count > 0 && !hasRoom && (
        <Strip text={lookAlikeCount(count)}>
          <Answer label="Choose" onPress={open} />
        </Strip>
      )}
      {(count === 0 || hasRoom) && <Rulings />}
      {isChoosing && (
        <BottomSheet title={question} onClose={close}>
          <Text variant="muted">Try one. If it leads you astray, press “Not mine”.</Text>
          <CandidateList onChosen={close} />
          <Rulings />
        </BottomSheet>
      )}
    </>
  );
}
