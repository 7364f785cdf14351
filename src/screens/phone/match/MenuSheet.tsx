import {t} from 'i18next';
import {useState} from 'react';
import {FigureRows} from '../../../components/FigureRows';
import {PillButton} from '../../../components/PillButton';
import {useMatchMenu} from '../../../hooks/useMatchMenu';
import type {ScoredMatch} from '../../../store/live/record';
import {Card} from '../parts/Card';
import {PhoneFields} from '../parts/PhoneFields';
import {QuestionBody} from '../parts/QuestionSheet';
import {Sheet} from '../parts/Sheet';
import {ButtonPair} from '../parts/ButtonPair';
import {PhoneRuleEditor} from './PhoneRuleEditor';

/** One sheet that turns from the menu into its questions and the rule editor. */
export function MenuSheet({
  match,
  onClose,
}: {
  match: ScoredMatch;
  onClose(): void;
}) {
  const menu = useMatchMenu(match, onClose);
  const [editing, setEditing] = useState(false);

  if (editing) {
    return (
      <Sheet
        title={t('menu.editRules')}
        onClose={() => setEditing(false)}
        holdsChanges>
        <PhoneRuleEditor record={match.record} onSaved={onClose} />
      </Sheet>
    );
  }
  if (menu.question) {
    return (
      <Sheet title={menu.question.title} onClose={onClose}>
        <QuestionBody question={menu.question} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('match.menu')} onClose={onClose}>
      <ButtonPair
        actions={[
          {...menu.undo, variant: 'soft'},
          {...menu.redo, variant: 'soft'},
        ]}
      />
      <Card title={t('menu.sets')}>
        <FigureRows figures={menu.setHistory} />
      </Card>
      <PhoneFields fields={[...menu.serveChoices, menu.hints]} />
      <PillButton
        icon="edit"
        label={t('menu.editRules')}
        variant="soft"
        onPress={() => setEditing(true)}
      />
      <ButtonPair actions={[{...menu.reset, variant: 'danger'}, menu.end]} />
    </Sheet>
  );
}
