import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  IconButton,
  Row,
  Sheet,
  Text,
  TextField,
} from '../../components';
import {useToday} from '../../hooks/useToday';
import {useUnits} from '../../hooks/useUnits';
import {MAX_TITLE_LENGTH} from '../../services/rides.api';
import {DateRangeFields} from './DateRangeFields';
import {
  createFilterGroups,
  DATE_GROUP_TITLE,
  type FilterSelection,
} from './historyFilter';

interface FilterBarProps {
  searchText: string;
  selection: FilterSelection;
  onSearchTextChange: (text: string) => void;
  onSelectionChange: (selection: FilterSelection) => void;
}

export function FilterBar({
  searchText,
  selection,
  onSearchTextChange,
  onSelectionChange,
}: FilterBarProps): ReactElement {
  const groups = createFilterGroups(useToday(), useUnits());
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasSelection = Object.values(selection).some(Boolean);
  return (
    <Column gap="xs">
      <Row gap="sm">
        <TextField
          label="Search rides"
          placeholder="Search rides"
          icon="magnify"
          isLabelHidden
          isOnPage
          autoCorrect={false}
          clearButtonMode="while-editing"
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="search"
          value={searchText}
          onChangeText={onSearchTextChange}
          style={styles.search}
        />
        <IconButton
          icon="tune-variant"
          label="Filter rides"
          size="regular"
          variant="floating"
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetVisible(true);
          }}
        />
      </Row>
      {hasSelection && (
        <ChipGroup>
          {Object.entries(selection).map(
            ([title, option]) =>
              option && (
                <Chip
                  key={title}
                  label={option.label}
                  icon="close"
                  onPress={() =>
                    onSelectionChange({...selection, [title]: undefined})
                  }
                />
              ),
          )}
        </ChipGroup>
      )}
      <Sheet
        isVisible={isSheetVisible}
        title="Filter rides"
        onClose={() => setIsSheetVisible(false)}>
        {groups.map(({title, options}) => (
          <Column key={title} gap="none">
            <Text role="heading" variant="captionStrong" color="textMuted">
              {title}
            </Text>
            <ChipGroup>
              {options.map(option => {
                const isSelected = selection[title]?.label === option.label;
                return (
                  <Chip
                    key={option.label}
                    label={option.label}
                    isSelected={isSelected}
                    onPress={() =>
                      onSelectionChange({
                        ...selection,
                        [title]: isSelected ? undefined : option,
                      })
                    }
                  />
                );
              })}
            </ChipGroup>
            {title === DATE_GROUP_TITLE && selection[title] && (
              <DateRangeFields
                option={selection[title]}
                onChange={option =>
                  onSelectionChange({...selection, [title]: option})
                }
              />
            )}
          </Column>
        ))}
        <Button label="Show rides" onPress={() => setIsSheetVisible(false)} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  search: {flex: 1},
});
