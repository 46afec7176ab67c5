import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { useServices } from '@/context/AppContext';
import { useIsLocked } from '@/context/selectors';
import type { Profile } from '@/domain/model/profile';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { Section } from '@/ui/Section';

import { ItemCard } from '../form/ItemCard';
import { useProfileEdits } from '../page/useProfileEdits';

interface Props<Item> {
  name: 'appointments' | 'expenses';
  schema: z.ZodType<Item>;
  newItem: Item;
  templates: readonly (Item & { id: string })[];
  getTemplateLabel: (template: Item) => string;
  toProfileFields: (templates: (Item & { id: string })[]) => Partial<Profile>;
  renderFields: (prefix: string) => ReactNode;
  renderPreview?: (itemName: string) => ReactNode;
}

/** A day's appointments or expenses, with their templates while the app is not locked. */
export function DayItemSection<Item extends object>(props: Props<Item>) {
  const {
    name,
    schema,
    newItem,
    templates,
    getTemplateLabel,
    toProfileFields,
    renderFields,
    renderPreview,
  } = props;
  const { t } = useLocale();
  const { createId } = useServices();
  const isLocked = useIsLocked();
  const { getValues, trigger } = useFormContext();
  const { tryEditProfile } = useProfileEdits();
  const items = useFieldArray({ name });

  async function saveAsTemplate(index: number) {
    if (!(await trigger(`${name}.${index}`))) return;
    const template = { ...schema.parse(getValues(`${name}.${index}`)), id: createId() };
    tryEditProfile(() => toProfileFields([...templates, template]), t('templates.saved'));
  }

  return (
    <Section title={t(`day.${name}`)}>
      {items.fields.map(({ id }, index) => (
        <ItemCard
          key={id}
          title={t(`day.itemTitles.${name}`, { number: index + 1 })}
          accessory={renderPreview?.(`${name}.${index}`)}
          onRemove={() => items.remove(index)}
        >
          {renderFields(`${name}.${index}.`)}
          {!isLocked && (
            <Button
              variant="text"
              icon="bookmark_add"
              label={t('templates.saveAs')}
              onPress={() => saveAsTemplate(index)}
            />
          )}
        </ItemCard>
      ))}
      <ChipRow>
        <Chip icon="add" label={t(`day.addItem.${name}`)} onPress={() => items.append(newItem)} />
        {(isLocked ? [] : templates).map((template) => {
          const { id, ...item } = template;
          const label = getTemplateLabel(template);
          return (
            <Chip
              key={id}
              icon="bookmark"
              label={label}
              spokenLabel={t('templates.apply', { label })}
              onPress={() => items.append(item, { shouldFocus: false })}
            />
          );
        })}
      </ChipRow>
    </Section>
  );
}
