-- The fixed steps of a request's transaction, as functions so that each costs one round trip.

-- Switches the rest of the transaction to the role that row-level security applies to.
CREATE FUNCTION assume_member_role(caller_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    PERFORM set_config('pitcart.user_id', caller_id::text, true),
            set_config('role', 'pitcart_member', true);
END $$;

CREATE FUNCTION find_garage_id(target_table text, target_id uuid) RETURNS uuid
LANGUAGE plpgsql STABLE AS $$
DECLARE
    garage_id uuid;
BEGIN
    IF target_table = 'garages' THEN
        RETURN target_id;
    END IF;
    EXECUTE format('SELECT garage_id FROM %I WHERE id = $1', target_table)
    INTO garage_id USING target_id;
    RETURN garage_id;
END $$;

-- Returns no row unless the caller is a member of the target's garage.
CREATE FUNCTION begin_garage_read(caller_id uuid, target_table text, target_id uuid)
RETURNS TABLE (garage_id uuid, role garage_role) LANGUAGE plpgsql AS $$
DECLARE
    target_garage_id uuid := find_garage_id(target_table, target_id);
BEGIN
    RETURN QUERY
    SELECT m.garage_id, m.role FROM memberships m
    WHERE m.garage_id = target_garage_id AND m.user_id = caller_id;
    PERFORM assume_member_role(caller_id);
END $$;

-- Returns logged_status for a repeated idempotency_key. Otherwise locks the target's garage and
-- returns the caller's role in it, which is null for a non-member or a missing target.
CREATE FUNCTION begin_garage_write(
    caller_id uuid, idempotency_key uuid, target_table text, target_id uuid,
    OUT logged_status integer, OUT logged_error_code text,
    OUT locked_garage_id uuid, OUT new_revision bigint, OUT caller_role garage_role,
    OUT locked_at timestamptz
) LANGUAGE plpgsql AS $$
DECLARE
    target_garage_id uuid := find_garage_id(target_table, target_id);
BEGIN
    UPDATE garages SET revision = revision + 1
    WHERE id = target_garage_id
      AND EXISTS (SELECT FROM memberships WHERE garage_id = target_garage_id AND user_id = caller_id)
    RETURNING id, revision INTO locked_garage_id, new_revision;

    -- Read under the lock, to see a concurrent duplicate, and also when no lock was taken, because
    -- the record or the membership may be gone since the first attempt.
    SELECT status, error_code INTO logged_status, logged_error_code FROM mutation_log
    WHERE user_id = caller_id AND mutation_id = idempotency_key;

    -- The previous holder of the lock may have changed the role.
    SELECT role INTO caller_role FROM memberships
    WHERE garage_id = locked_garage_id AND user_id = caller_id;

    locked_at := date_trunc('milliseconds', clock_timestamp());
    PERFORM assume_member_role(caller_id);
END $$;

-- `event` has the keys of the activity_events columns that it fills.
CREATE FUNCTION insert_activity_event(locked_garage_id uuid, caller_id uuid, event jsonb)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO activity_events (
        garage_id, revision, actor_id, entity, entity_id, action, summary, subject, vehicle_id,
        changes, is_overwrite, is_superseded, other_editor_id
    )
    SELECT g.id, g.revision, caller_id, e.entity, e.entity_id, e.action, e.summary, e.subject,
           e.vehicle_id, e.changes, e.is_overwrite, e.is_superseded, e.other_editor_id
    FROM garages g, jsonb_populate_record(NULL::activity_events, event) e
    WHERE g.id = locked_garage_id;
END $$;

-- Returns to the owner role and records the write. A write that deleted its garage records nothing.
CREATE FUNCTION finish_garage_write(
    caller_id uuid, idempotency_key uuid, locked_garage_id uuid,
    response_status integer, response_error_code text, event jsonb
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    PERFORM set_config('role', 'none', true);
    IF event IS NOT NULL THEN
        PERFORM insert_activity_event(locked_garage_id, caller_id, event);
    END IF;
    IF idempotency_key IS NOT NULL THEN
        INSERT INTO mutation_log (user_id, mutation_id, garage_id, revision, status, error_code)
        SELECT caller_id, idempotency_key, id, revision, response_status, response_error_code
        FROM garages WHERE id = locked_garage_id;
    END IF;
END $$;

-- Returns candidate_id if that user is an Editor or Admin of the garage, otherwise null.
CREATE FUNCTION find_assignee_id(target_garage_id uuid, candidate_id uuid) RETURNS uuid
LANGUAGE sql STABLE STRICT
RETURN (
    SELECT user_id FROM memberships
    WHERE garage_id = target_garage_id AND user_id = candidate_id AND role >= 'editor'
);
