import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import TextSearch from 'lucide-react-native/icons/text-search';

import {
  DAILY_VIEW_QUOTA,
  listLevelsWithFeature,
  type PaidFeature,
  type SubscriptionLevel,
} from '../../domain/subscription/levelCapabilities';
import type { RootScreenProps } from '../../state/routes';
import { useSheetRoute } from '../../state/useSheetRoute';
import { LEVEL_LABELS } from '../../state/useSubscriptionLevel';
import { BottomSheet, Button, ListGroup, ListItem } from '../../ui';
import { formatNumber } from '../../ui/format';
import { PlanPrice } from './PlanPrice';
import { useStoreProducts } from './useStoreProducts';

interface FeaturePrompt {
  readonly icon: LucideIcon;
  readonly name: string;
  /** `resultsPhrase` is "these 130 files" or "your results". */
  readonly formatBenefit: (resultsPhrase: string) => string;
  readonly levelDescriptions: Partial<Record<SubscriptionLevel, string>>;
}

const FEATURE_PROMPTS: Record<PaidFeature, FeaturePrompt> = {
  sortAndFilter: {
    icon: ArrowDownUp,
    name: 'Sort and filter',
    formatBenefit: (resultsPhrase) =>
      `Put the newest of ${resultsPhrase} first, or keep only the PDFs.`,
    levelDescriptions: {
      standard: 'Sort and filter',
      premium: 'Also unlimited viewing and search\u00a0in\u00a0results',
    },
  },
  searchInResults: {
    icon: TextSearch,
    name: 'Search in results',
    formatBenefit: (resultsPhrase) =>
      `Narrow ${resultsPhrase} with another search, until only the right one is left.`,
    levelDescriptions: { premium: 'Also unlimited viewing, sort and filter' },
  },
  unlimitedViews: {
    icon: BookOpen,
    name: 'Unlimited viewing',
    formatBenefit: () => `Open every file in full, not just ${DAILY_VIEW_QUOTA} a day.`,
    levelDescriptions: { premium: 'Also search in results, sort and filter' },
  },
};

export function UpgradeSheet({ navigation, route }: RootScreenProps<'UpgradeSheet'>) {
  const { feature, resultCount = 0 } = route.params;
  const sheetProps = useSheetRoute();
  const { products, isUnreachable } = useStoreProducts();

  const { icon, name, formatBenefit, levelDescriptions } = FEATURE_PROMPTS[feature];
  const levels = listLevelsWithFeature(feature);
  const [lowestLevel = 'premium'] = levels;
  const resultsPhrase =
    resultCount > 1 ? `these ${formatNumber(resultCount)} files` : 'your results';

  function openSubscriptionScreen(selectedLevel: SubscriptionLevel): void {
    navigation.replace('Subscription', { selectedLevel });
  }

  return (
    <BottomSheet
      {...sheetProps}
      icon={icon}
      title={`${name} with\u00a0${LEVEL_LABELS[lowestLevel]}`}
      description={formatBenefit(resultsPhrase)}
      footer={
        <>
          <Button
            size="footer"
            variant="outlined"
            label="Not now"
            onPress={sheetProps.onRequestClose}
          />
          <Button
            size="footer"
            label="See plans"
            onPress={() => openSubscriptionScreen(lowestLevel)}
          />
        </>
      }
    >
      <ListGroup>
        {levels.map((level) => (
          <ListItem
            key={level}
            title={LEVEL_LABELS[level]}
            description={levelDescriptions[level]}
            value={
              <PlanPrice product={products?.[level]} isLoading={!products && !isUnreachable} />
            }
            onPress={() => openSubscriptionScreen(level)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
