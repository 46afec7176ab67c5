import { useState } from 'react';

import { Page } from '@/components/page/Page';
import { RULE_FORMS } from '@/components/rules/ruleForms';
import { RuleList } from '@/components/rules/RuleList';
import type { ScreenProps } from '@/context/navigation';
import {
  RULE_KINDS_BY_SCOPE,
  RULE_SCOPES,
  type RuleKind,
  type RuleScope,
} from '@/domain/model/rules/rule';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Row, Stack } from '@/ui/Stack';
import { Tabs } from '@/ui/Tabs';

export function RulesScreen({ navigation }: ScreenProps<'Rules'>) {
  const { t } = useLocale();
  const [scope, setScope] = useState<RuleScope>('shift');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openNewRule(kind: RuleKind) {
    setIsPickerOpen(false);
    navigation.navigate('RuleEditor', { kind });
  }

  const footer = (
    <Row wraps gap={6}>
      <Button
        grows
        variant="outlined"
        label={t('presets.title')}
        onPress={() => navigation.navigate('Presets')}
      />
      <Button grows icon="add" label={t('rules.add')} onPress={() => setIsPickerOpen(true)} />
    </Row>
  );
  return (
    <Page title={t('rules.title')} helpTopic="rules" footer={footer}>
      <Tabs
        values={RULE_SCOPES}
        selectedValue={scope}
        getLabel={(value) => t(`rules.scopes.${value}`)}
        onSelect={setScope}
      />
      <RuleList scope={scope} />
      {isPickerOpen && (
        <Sheet title={t('rules.pickKind')} onClose={() => setIsPickerOpen(false)}>
          <Stack gap={0}>
            {RULE_KINDS_BY_SCOPE[scope].map((kind) => (
              <ListRow
                key={kind}
                isPlain
                icon={RULE_FORMS[kind].icon}
                title={t(`statement.kinds.${kind}`)}
                onPress={() => openNewRule(kind)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </Page>
  );
}
