-- Table owners bypass policies, so handlers run their queries as pitcart_member, with the caller's
-- id in the transaction-local setting pitcart.user_id.

-- Roles belong to the whole PostgreSQL server, so another database may be creating this one too.
DO $$
BEGIN
    IF to_regrole('pitcart_member') IS NULL THEN
        CREATE ROLE pitcart_member NOLOGIN;
        GRANT pitcart_member TO CURRENT_USER;
    ELSIF NOT pg_has_role('pitcart_member', 'MEMBER') THEN
        GRANT pitcart_member TO CURRENT_USER;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    NULL;
END $$;

-- The garages in which the caller has at least minimum_role. Policies call it in a subquery, which
-- PostgreSQL evaluates once per statement rather than once per row.
CREATE FUNCTION get_garage_ids(minimum_role garage_role) RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    RETURN ARRAY(
        SELECT garage_id FROM memberships WHERE user_id = get_caller_id() AND role >= minimum_role
    );
END $$;

-- A transaction-local setting reads as '' once its transaction has ended.
CREATE FUNCTION get_caller_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('pitcart.user_id', true), '')::uuid;

-- Grants each of `commands` on the rows of garages in which the caller has at least minimum_role.
CREATE PROCEDURE grant_to_role(
    table_name regclass, minimum_role garage_role, commands text[], garage_column text = 'garage_id'
) LANGUAGE plpgsql AS $$
DECLARE
    command text;
BEGIN
    FOREACH command IN ARRAY commands LOOP
        EXECUTE format('GRANT %s ON %s TO pitcart_member', command, table_name);
        -- IS TRUE keeps the planner from preferring the garage index to a query's own condition.
        EXECUTE format(
            'CREATE POLICY %I ON %s FOR %s TO pitcart_member
             %s ((%I = ANY ((SELECT get_garage_ids(%L))::uuid[])) IS TRUE)',
            minimum_role || '_' || command, table_name, command,
            CASE command WHEN 'insert' THEN 'WITH CHECK' ELSE 'USING' END,
            garage_column, minimum_role
        );
    END LOOP;
END $$;

-- Lets every member read the table, and members with at least writer_role run write_commands.
CREATE PROCEDURE protect_table(
    table_name regclass,
    writer_role garage_role,
    write_commands text[] = '{insert,update,delete}',
    garage_column text = 'garage_id'
) LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
    CALL grant_to_role(table_name, 'viewer', '{select}', garage_column);
    CALL grant_to_role(table_name, writer_role, write_commands, garage_column);
END $$;

CALL protect_table('vehicles', 'editor');
CALL protect_table('photos', 'editor');
CALL protect_table('parts', 'editor');
CALL protect_table('stock_movements', 'editor', '{insert}');
CALL protect_table('service_entries', 'editor');
CALL protect_table('service_parts', 'editor');
CALL protect_table('shopping_items', 'editor');
CALL protect_table('tasks', 'editor');
CALL protect_table('checklist_runs', 'editor');
CALL protect_table('checklist_templates', 'admin');

-- Only the owner role inserts garages and memberships, and writes the three logs.
CALL protect_table('garages', 'admin', '{update,delete}', garage_column => 'id');
CALL protect_table('memberships', 'admin', '{update,delete}');
CALL protect_table('activity_events', 'admin', '{}');
CALL protect_table('mutation_log', 'admin', '{}');
CALL protect_table('tombstones', 'admin', '{}');

CREATE POLICY member_leave ON memberships FOR DELETE TO pitcart_member
USING (user_id = get_caller_id());

ALTER TABLE invites ENABLE ROW LEVEL SECURITY;
CALL grant_to_role('invites', 'admin', '{select,insert,update,delete}');

-- Member lists and the feed join these columns.
GRANT SELECT (id, email, display_name) ON users TO pitcart_member;
