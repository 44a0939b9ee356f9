import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Button, Card, IconButton, Row, Text} from '../../../components';
import {useMealLog} from './MealLogContext';

/** The described words that matched no food. They stay until the rider dismisses or replaces them. */
export function UnmatchedCard({
  onSearch,
}: {
  onSearch: (text: string) => void;
}): ReactElement | null {
  const {draft, changeDraft} = useMealLog();
  if (draft.unmatched.length === 0) {
    return null;
  }
  return (
    <Card>
      <Banner
        tone="warning"
        message="We found no food for these words, so they aren’t counted."
      />
      {draft.unmatched.map(text => (
        <Row key={text} gap="xs">
          <Text variant="bodyStrong" style={styles.text}>{`“${text}”`}</Text>
          <Button
            label="Find"
            accessibilityLabel={`Find ${text}`}
            icon="magnify"
            variant="secondary"
            size="small"
            onPress={() => onSearch(text)}
          />
          <IconButton
            icon="close"
            label={`Dismiss ${text}`}
            variant="floating"
            onPress={() =>
              changeDraft({
                unmatched: draft.unmatched.filter(other => other !== text),
              })
            }
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
