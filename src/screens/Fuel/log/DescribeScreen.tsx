import type {ReactElement} from 'react';
import {
  Banner,
  Button,
  Card,
  ListRow,
  ScreenLayout,
  TextField,
} from '../../../components';
import {usePreferences} from '../../../hooks/usePreferences';
import {getErrorText} from '../../../services/apiError';
import {type Analysis, useAnalyzeText} from '../../../services/meals.api';
import {convertAnalyzedItem} from './draftItem';
import {readDescribedFood} from './foodForm';
import {useMealLog} from './MealLogContext';
import {showNewFoodForm, showReview} from './navigation';
import type {MealLogScreenProps} from './types';

const MAX_DESCRIPTION_LENGTH = 1000;

function TipsCard(): ReactElement {
  return (
    <Card title="Write it as you’d say it">
      <ListRow
        icon="format-list-bulleted"
        title="Several foods at once"
        subtitle="“porridge, a banana and a flat white”"
      />
      <ListRow
        icon="cup-outline"
        title="Everyday amounts"
        subtitle="“half an avocado”, “1.5 cups of oats”"
      />
      <ListRow
        icon="scale"
        title="Or exact weights"
        subtitle="“200 g chicken”, “6 oz salmon”"
      />
    </Card>
  );
}

export function DescribeScreen({
  navigation,
  route,
}: MealLogScreenProps<'Describe'>): ReactElement {
  const {foodUnit} = usePreferences();
  const {draft, addItems, changeDraft} = useMealLog();
  const analyzeText = useAnalyzeText();
  const barcode = route.params?.barcode;
  const text = draft.description.trim();

  function applyAnalysis({items, unmatched}: Analysis): void {
    if (items.length === 0) {
      return;
    }
    const draftItems = items.map(item => convertAnalyzedItem(item, foodUnit));
    changeDraft({description: ''});
    if (barcode === undefined) {
      addItems(draftItems, 'text');
      changeDraft({
        unmatched: [...new Set([...draft.unmatched, ...unmatched])],
      });
      showReview(navigation);
    } else {
      const omitted =
        unmatched.length > 0 ? ` Not counted: ${unmatched.join(', ')}.` : '';
      showNewFoodForm(navigation, {
        values: {...readDescribedFood(draftItems, foodUnit), barcode},
        notice: `Estimated from your description. Check it against the packet.${omitted}`,
      });
    }
  }

  return (
    <ScreenLayout
      title="Describe"
      footer={
        <>
          {analyzeText.error && (
            <Banner tone="error" message={getErrorText(analyzeText.error)} />
          )}
          <Button
            label={analyzeText.error ? 'Retry' : 'Find foods'}
            isDisabled={text === ''}
            isLoading={analyzeText.isPending}
            onPress={() => analyzeText.mutate(text, {onSuccess: applyAnalysis})}
          />
        </>
      }>
      <Card>
        <TextField
          label={
            barcode === undefined
              ? 'What did you eat?'
              : 'What is it, and how big is a serving?'
          }
          placeholder={
            barcode === undefined
              ? '2 eggs, a slice of toast with butter and a large latte'
              : 'A 45 g cereal bar'
          }
          autoFocus
          multiline
          numberOfLines={4}
          textAlignVertical="top"
          maxLength={MAX_DESCRIPTION_LENGTH}
          editable={!analyzeText.isPending}
          value={draft.description}
          onChangeText={description => {
            analyzeText.reset();
            changeDraft({description});
          }}
        />
        {analyzeText.data?.items.length === 0 && (
          <Banner
            tone="warning"
            message={`We found no food in “${text}”. Try other words.`}
            action={
              barcode === undefined
                ? {
                    label: 'Search',
                    onPress: () => navigation.navigate('Search', {text}),
                  }
                : {
                    label: 'Type it in',
                    onPress: () =>
                      showNewFoodForm(navigation, {values: {barcode}}),
                  }
            }
          />
        )}
      </Card>
      {barcode === undefined && <TipsCard />}
    </ScreenLayout>
  );
}
