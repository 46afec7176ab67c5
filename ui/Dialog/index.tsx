import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLocale } from '@/locales/LocaleContext';

import { Button } from '../Button';
import { useBackButton } from '../Sheet/useBackButton';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { RADIUS, SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Underlay } from '../Underlay';

interface Question<Value> {
  title: string;
  message: string;
  /** The first is the main answer. */
  answers: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
}

/** Resolves with the chosen answer's value, or undefined when the user cancels. */
type AskQuestion = <Value>(question: Question<Value>) => Promise<Value | undefined>;

interface DialogProps {
  question: Question<unknown>;
  onAnswer: (answerIndex: number | undefined) => void;
}

function Dialog({ question, onAnswer }: DialogProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const cancelDialog = () => onAnswer(undefined);
  useBackButton(cancelDialog);
  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    >
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingHorizontal: SPACE.screen,
          paddingVertical: 60,
        }}
      >
        <Stack
          role="alertdialog"
          aria-modal
          aria-label={question.title}
          style={{
            padding: SPACE.screen,
            borderRadius: RADIUS.sheet,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.sheet,
          }}
        >
          <Text role="heading" variant="title" align="center">
            {question.title}
          </Text>
          <Text align="center" style={{ marginBottom: SPACE.gap }}>
            {question.message}
          </Text>
          {question.answers.map(({ label, isDestructive }, index) => (
            <Button
              key={index}
              label={label}
              variant={index === 0 ? 'filled' : 'outlined'}
              isDestructive={isDestructive}
              onPress={() => onAnswer(index)}
            />
          ))}
          <Button
            label={question.cancelLabel ?? t('common.cancel')}
            variant={question.answers.length > 1 ? 'text' : 'outlined'}
            onPress={cancelDialog}
          />
        </Stack>
      </ScrollView>
    </Animated.View>
  );
}

const DialogContext = createContext<AskQuestion | undefined>(undefined);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<DialogProps>();
  const askQuestion = useCallback<AskQuestion>(
    (question) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setDialog({
          question,
          onAnswer: (answerIndex) => {
            setDialog(undefined);
            resolve(answerIndex === undefined ? undefined : question.answers[answerIndex]?.value);
          },
        });
      }),
    [],
  );
  return (
    <DialogContext value={askQuestion}>
      <Underlay isCovered={!!dialog}>{children}</Underlay>
      {dialog && <Dialog {...dialog} />}
    </DialogContext>
  );
}

export function useAskQuestion(): AskQuestion {
  const askQuestion = use(DialogContext);
  if (!askQuestion) throw new Error('useAskQuestion requires a DialogProvider');
  return askQuestion;
}
