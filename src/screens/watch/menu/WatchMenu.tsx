import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FigureRows} from '../../../components/FigureRows';
import {PillButton} from '../../../components/PillButton';
import {useMatchMenu} from '../../../hooks/useMatchMenu';
import type {ScoredMatch} from '../../../store/live/record';
import {WatchFields} from '../parts/WatchFields';
import {WatchPage} from '../parts/WatchPage';
import {WatchRow} from '../parts/WatchRow';
import {WatchNote} from '../parts/WatchText';
import {WithQuestion} from '../parts/WithQuestion';

interface Props {
  match: ScoredMatch;
  onClose(): void;
  onEditRules(): void;
  onHome(): void;
}

export function WatchMenu({match, onClose, onEditRules, onHome}: Props) {
  const {t} = useTranslation();
  const menu = useMatchMenu(match, onClose);

  return (
    <WithQuestion question={menu.question}>
      <WatchPage title={t('match.menu')}>
        <PillButton
          label={t('menu.backToScore')}
          icon="back"
          onPress={onClose}
        />
        <WatchRow {...menu.undo} />
        {!menu.redo.disabled && <WatchRow {...menu.redo} />}
        <WatchFields fields={menu.serveChoices} />
        <WatchRow
          icon="edit"
          label={t('menu.editRules')}
          onPress={onEditRules}
        />
        <WatchFields fields={[menu.hints]} />
        <View className="rounded-card bg-soft px-3.5 py-2.5">
          <WatchNote headingLevel={2} weight="semibold" tone="strong">
            {t('menu.sets')}
          </WatchNote>
          <FigureRows figures={menu.setHistory} size="small" />
        </View>
        {menu.workoutNote !== null && <WatchNote>{menu.workoutNote}</WatchNote>}
        <WatchRow {...menu.reset} iconTone="dangerText" />
        <WatchRow {...menu.end} iconTone="dangerText" />
        <WatchRow
          icon="home"
          iconTone="strong"
          label={t('menu.home')}
          detail={t('menu.keepsMatch')}
          onPress={onHome}
        />
      </WatchPage>
    </WithQuestion>
  );
}
