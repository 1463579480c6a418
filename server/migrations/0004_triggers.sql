-- Triggers rather than handlers track changes, so that foreign key cascades reach the phones too.

CREATE FUNCTION stamp_revision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    -- The garage row is already gone while its deletion cascades.
    NEW.revision := coalesce((SELECT revision FROM garages WHERE id = NEW.garage_id), 0);
    RETURN NEW;
END $$;

-- Arguments: the collection name, and the column that holds the record id.
CREATE FUNCTION insert_tombstones() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    EXECUTE format(
        'INSERT INTO tombstones (garage_id, revision, collection, record_id)
         SELECT garages.id, garages.revision, $1, deleted_rows.%I
         FROM deleted_rows JOIN garages ON garages.id = deleted_rows.garage_id',
        TG_ARGV[1]
    ) USING TG_ARGV[0];
    RETURN NULL;
END $$;

CREATE FUNCTION stamp_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.updated_at := now();
    RETURN NEW;
END $$;

CREATE PROCEDURE replicate_table(
    table_name regclass, collection text, id_column text = 'id', has_updated_at boolean = true
) LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format(
        'CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON %s
         FOR EACH ROW EXECUTE FUNCTION stamp_revision()',
        table_name
    );
    EXECUTE format(
        'CREATE TRIGGER insert_tombstones AFTER DELETE ON %s REFERENCING OLD TABLE AS deleted_rows
         FOR EACH STATEMENT EXECUTE FUNCTION insert_tombstones(%L, %L)',
        table_name, collection, id_column
    );
    IF has_updated_at THEN
        EXECUTE format(
            'CREATE TRIGGER stamp_updated_at BEFORE UPDATE ON %s
             FOR EACH ROW EXECUTE FUNCTION stamp_updated_at()',
            table_name
        );
    END IF;
END $$;

CALL replicate_table('memberships', 'members', id_column => 'user_id', has_updated_at => false);
CALL replicate_table('vehicles', 'vehicles');
CALL replicate_table('photos', 'photos');
CALL replicate_table('parts', 'parts');
CALL replicate_table('stock_movements', 'stockMovements', has_updated_at => false);
CALL replicate_table('service_entries', 'serviceEntries');
CALL replicate_table('service_parts', 'serviceParts');
CALL replicate_table('shopping_items', 'shoppingItems');
CALL replicate_table('tasks', 'tasks');
CALL replicate_table('checklist_templates', 'checklistTemplates');
CALL replicate_table('checklist_runs', 'checklistRuns');

-- Stock is the latest count plus the deltas after it, by occurred_at; on a tie the new movement
-- follows the existing ones. The app predicts the result in applyStockMovement.
CREATE FUNCTION apply_stock_movement() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    counted_qty numeric;
BEGIN
    IF NEW.count IS NULL THEN
        UPDATE parts SET qty_on_hand = trim_scale(qty_on_hand + NEW.delta)
        WHERE id = NEW.part_id AND counted_at <= NEW.occurred_at;
    ELSE
        SELECT trim_scale(NEW.count + coalesce(sum(delta), 0)) INTO counted_qty
        FROM stock_movements WHERE part_id = NEW.part_id AND occurred_at > NEW.occurred_at;

        -- A new part is inserted with its first count, which then needs no update.
        UPDATE parts SET qty_on_hand = counted_qty, counted_at = NEW.occurred_at
        WHERE id = NEW.part_id AND counted_at <= NEW.occurred_at
          AND (qty_on_hand, counted_at) <> (counted_qty, NEW.occurred_at);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER apply_stock_movement AFTER INSERT ON stock_movements
FOR EACH ROW EXECUTE FUNCTION apply_stock_movement();

CREATE FUNCTION enqueue_media_deletion() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    INSERT INTO deleted_media (storage_key) SELECT storage_key FROM deleted_rows;
    RETURN NULL;
END $$;

CREATE TRIGGER enqueue_media_deletion AFTER DELETE ON photos REFERENCING OLD TABLE AS deleted_rows
FOR EACH STATEMENT EXECUTE FUNCTION enqueue_media_deletion();

-- Viewers cannot be assigned. Removing a member unassigns through the foreign keys instead.
CREATE FUNCTION unassign_member() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    UPDATE tasks SET assignee_id = NULL
    WHERE garage_id = NEW.garage_id AND assignee_id = NEW.user_id;
    UPDATE shopping_items SET assignee_id = NULL
    WHERE garage_id = NEW.garage_id AND assignee_id = NEW.user_id;
    RETURN NULL;
END $$;

CREATE TRIGGER unassign_viewer AFTER UPDATE OF role ON memberships
FOR EACH ROW WHEN (NEW.role = 'viewer') EXECUTE FUNCTION unassign_member();

-- Makes every server instance check this user's open event streams.
CREATE FUNCTION notify_access_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access_revoked', OLD.user_id::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_access_revoked AFTER DELETE ON memberships
FOR EACH ROW EXECUTE FUNCTION notify_access_revoked();

CREATE TRIGGER notify_access_revoked AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_access_revoked();
