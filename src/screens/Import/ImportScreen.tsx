import {FlashList} from '@shopify/flash-list';
import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  QueryView,
  ScreenLayout,
  Sheet,
  showToast,
  usePagePadding,
  useRefreshControl,
} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getErrorText} from '../../services/apiError';
import {useImportList, useImportUploads} from '../../services/imports.api';
import {spacing} from '../../theme';
import {ImportCard} from './ImportCard';
import {SourceGuide} from './SourceGuide';
import {UploadCard} from './UploadCard';

const GUIDE_TITLE = 'Where to get your rides';

function Introduction(): ReactElement {
  return (
    <Column>
      <EmptyState
        icon="history"
        title="Bring your rides with you"
        message="See your real fitness, records and heat map from day one. Rides that are already here won’t be added twice."
      />
      <Card title={GUIDE_TITLE}>
        <SourceGuide />
      </Card>
    </Column>
  );
}

function ImportList(): ReactElement {
  const isOnline = useIsOnline();
  const query = useImportList();
  const rows = [...useImportUploads(), ...(query.data ?? [])];
  return (
    <FlashList
      data={rows}
      keyExtractor={row => ('file' in row ? row.file.path : row.id)}
      getItemType={row => ('file' in row ? 'upload' : 'import')}
      contentContainerStyle={usePagePadding()}
      refreshControl={useRefreshControl(query.refetch)}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={() => {
        if (query.hasNextPage) {
          void query.fetchNextPage({cancelRefetch: false});
        }
      }}
      renderItem={({item: row}) => (
        <View style={styles.row}>
          {'file' in row ? (
            <UploadCard upload={row} />
          ) : (
            <ImportCard item={row} />
          )}
        </View>
      )}
      ListEmptyComponent={
        <QueryView query={query}>{() => <Introduction />}</QueryView>
      }
      ListFooterComponent={
        rows.length > 0 && isOnline && query.error ? (
          <Banner
            tone="error"
            message={getErrorText(query.error)}
            action={{label: 'Retry', onPress: () => void query.refetch()}}
          />
        ) : null
      }
    />
  );
}

export function ImportScreen(): ReactElement {
  const {importUploader, platform} = useAppServices();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const picking = useMutation({
    mutationFn: () => platform.filePicker.pickFiles({allowMultiple: true}),
    onSuccess: importUploader.addFiles,
    onError: () =>
      showToast(
        'That file couldn’t be opened. Check that your phone has space for it.',
        'error',
      ),
  });
  return (
    <ScreenLayout
      title="Import rides"
      isScrollable={false}
      actions={
        <IconButton
          icon="help-circle-outline"
          variant="header"
          label={GUIDE_TITLE}
          onPress={() => setIsGuideOpen(true)}
        />
      }
      footer={
        <Button
          label="Choose files"
          icon="file-plus-outline"
          isLoading={picking.isPending}
          onPress={() => picking.mutate()}
        />
      }>
      <ImportList />
      <Sheet
        title={GUIDE_TITLE}
        isVisible={isGuideOpen}
        onClose={() => setIsGuideOpen(false)}>
        <SourceGuide />
      </Sheet>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: {paddingBottom: spacing.md},
});
