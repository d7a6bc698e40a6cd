import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Glyph } from '@/components/atomic/Glyph';
import { IconAction } from '@/components/atomic/IconAction';
import { PillButton } from '@/components/atomic/PillButton';
import { QuestionDialog } from '@/components/dialogs/QuestionDialog';
import { TagDialog } from '@/components/dialogs/TagDialog';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Page } from '@/components/templates/Page';
import type { Tag } from '@/core/model';
import { useTagEditing, useTagUses } from '@/hooks/useTagEditing';
import { useTagList } from '@/hooks/useTagList';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';

export function TagsScreen(): ReactElement {
  const { colors } = useTheme();
  const tags = useTagList();
  const uses = useTagUses();
  const { remove } = useTagEditing();
  const [editing, setEditing] = useState<{ tag?: Tag } | null>(null);
  const [deleting, setDeleting] = useState<Tag | null>(null);
  return (
    <Page
      isTab
      title={t('tags:title')}
      footer={
        <PillButton icon="plus" mode="contained" label={t('tags:create')} onPress={() => setEditing({})} />
      }
    >
      {tags.length === 0 && (
        <EmptyState icon="tag-multiple-outline" title={t('tags:emptyTitle')} body={t('tags:emptyBody')} />
      )}
      <View>
        {tags.map(tag => (
          <View key={tag.id} style={layout.row}>
            <View style={layout.fill}>
              <ListRow
                leading={<Glyph name="tag" size={28} color={tag.color} />}
                title={tag.name}
                detail={t('library:count', { count: uses.get(tag.id) ?? 0 })}
                trailing={<Glyph name="pencil-outline" size={24} color={colors.onSurface} />}
                onPress={() => setEditing({ tag })}
              />
            </View>
            <IconAction
              icon="delete-outline"
              label={t('tags:deleteNamed', { name: tag.name })}
              onPress={() => setDeleting(tag)}
            />
          </View>
        ))}
      </View>
      {editing && <TagDialog tag={editing.tag} onClose={() => setEditing(null)} />}
      {deleting && (
        <QuestionDialog
          title={t('tags:deleteTitle')}
          body={t('tags:deleteBody', { name: deleting.name })}
          confirmLabel={t('common:delete')}
          onConfirm={() => remove(deleting)}
          onClose={() => setDeleting(null)}
        />
      )}
    </Page>
  );
}
