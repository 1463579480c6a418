-- Foreign keys ignore row-level security, so each link includes garage_id and cannot leave its garage.
-- Decimals are `numeric` without a scale, which returns 9.5 as written rather than as 9.5000.
-- The always-true `WHERE revision IS NOT NULL` reserves an index for queries that filter on
-- revision. Otherwise a foreign key check may choose it, and read the whole garage for each row.

CREATE TYPE mileage_unit AS ENUM ('mi', 'km', 'h');
CREATE TYPE body_style AS ENUM ('coupe', 'hatchback', 'roadster', 'sedan', 'truck');

CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    year integer NOT NULL,
    make text NOT NULL,
    model text NOT NULL,
    trim text,
    nickname text,
    vin text,
    chassis_number text,
    class text,
    race_number text,
    body_style body_style NOT NULL,
    paint_color text NOT NULL,
    cover_photo_id uuid,
    -- Derived: the highest of manual_mileage and the service entries that are not excluded.
    mileage integer NOT NULL,
    manual_mileage integer NOT NULL,
    mileage_set_at timestamptz(3) NOT NULL,
    mileage_unit mileage_unit NOT NULL,
    -- json rather than jsonb, which would sort the keys.
    specs json NOT NULL,
    spec_order text[] NOT NULL,
    notes text,
    archived boolean NOT NULL,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3) NOT NULL,
    edited_by uuid NOT NULL,
    revision bigint NOT NULL,
    UNIQUE (garage_id, id)
);
CREATE INDEX ON vehicles (garage_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON vehicles (cover_photo_id) WHERE cover_photo_id IS NOT NULL;

CREATE TABLE parts (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    vehicle_id uuid,
    name text NOT NULL,
    part_number text,
    brand text,
    category text,
    -- Derived: the latest count in stock_movements plus the deltas after it.
    qty_on_hand numeric NOT NULL,
    -- Derived: occurred_at of that count.
    counted_at timestamptz(3) NOT NULL,
    min_qty numeric NOT NULL,
    unit_cost numeric,
    location text,
    consumable boolean NOT NULL DEFAULT false,
    life_mileage integer,
    life_unit mileage_unit,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3) NOT NULL,
    edited_by uuid NOT NULL,
    revision bigint NOT NULL,
    UNIQUE (garage_id, id),
    FOREIGN KEY (vehicle_id, garage_id) REFERENCES vehicles (id, garage_id)
        ON DELETE SET NULL (vehicle_id)
);
CREATE INDEX ON parts (garage_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON parts (vehicle_id) WHERE vehicle_id IS NOT NULL;

CREATE TYPE movement_reason AS ENUM ('recount', 'adjustment', 'service', 'purchase', 'import');

CREATE TABLE stock_movements (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL,
    part_id uuid NOT NULL,
    delta numeric,
    count numeric,
    reason movement_reason NOT NULL,
    -- The service entry or shopping item that caused the movement. It may since have been deleted.
    source_id uuid,
    actor_id uuid NOT NULL,
    occurred_at timestamptz(3) NOT NULL,
    revision bigint NOT NULL,
    CHECK (num_nonnulls(delta, count) = 1),
    FOREIGN KEY (part_id, garage_id) REFERENCES parts (id, garage_id) ON DELETE CASCADE
);
CREATE INDEX ON stock_movements (garage_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON stock_movements (part_id, occurred_at);

CREATE TYPE service_type AS ENUM ('oil', 'brakes', 'tech_prep', 'suspension', 'engine', 'other');

CREATE TABLE service_entries (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL,
    vehicle_id uuid NOT NULL,
    date date NOT NULL,
    mileage integer NOT NULL,
    type service_type NOT NULL,
    title text NOT NULL,
    notes text,
    labor_cost numeric,
    is_excluded_from_mileage boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3) NOT NULL,
    edited_by uuid NOT NULL,
    revision bigint NOT NULL,
    UNIQUE (garage_id, id),
    FOREIGN KEY (vehicle_id, garage_id) REFERENCES vehicles (id, garage_id) ON DELETE CASCADE
);
CREATE INDEX ON service_entries (garage_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON service_entries (vehicle_id, mileage);

CREATE TABLE service_parts (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL,
    service_entry_id uuid NOT NULL,
    part_id uuid,
    name text NOT NULL,
    quantity numeric NOT NULL,
    -- The cost of one unit.
    cost numeric,
    notes text,
    position text,
    -- date and mileage follow the entry until has_own_date or has_own_mileage is set.
    date date NOT NULL,
    mileage integer NOT NULL,
    has_own_date boolean NOT NULL,
    has_own_mileage boolean NOT NULL,
    is_from_stock boolean NOT NULL,
    is_removed boolean NOT NULL,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3) NOT NULL,
    edited_by uuid NOT NULL,
    revision bigint NOT NULL,
    -- Insertion order, which created_at cannot give for parts saved in one request.
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    FOREIGN KEY (service_entry_id, garage_id) REFERENCES service_entries (id, garage_id)
        ON DELETE CASCADE,
    FOREIGN KEY (part_id, garage_id) REFERENCES parts (id, garage_id) ON DELETE SET NULL (part_id)
);
CREATE INDEX ON service_parts (garage_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON service_parts (service_entry_id);
CREATE INDEX ON service_parts (part_id) WHERE part_id IS NOT NULL;

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL,
    vehicle_id uuid NOT NULL,
    -- Set for a receipt or job photo; null for a gallery photo.
    service_entry_id uuid,
    storage_key text NOT NULL UNIQUE,
    url text NOT NULL GENERATED ALWAYS AS ('/photos/' || id::text || '/file') STORED,
    thumbnail_url text NOT NULL GENERATED ALWAYS AS ('/photos/' || id::text || '/thumbnail') STORED,
    caption text,
    width integer NOT NULL,
    height integer NOT NULL,
    taken_at timestamptz(3) NOT NULL,
    uploaded_by uuid NOT NULL,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3) NOT NULL,
    edited_by uuid NOT NULL,
    revision bigint NOT NULL,
    UNIQUE (garage_id, id),
    FOREIGN KEY (vehicle_id, garage_id) REFERENCES vehicles (id, garage_id) ON DELETE CASCADE,
    FOREIGN KEY (service_entry_id, garage_id) REFERENCES service_entries (id, garage_id)
        ON DELETE CASCADE
);
CREATE INDEX ON photos (garage_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON photos (vehicle_id);
CREATE INDEX ON photos (service_entry_id) WHERE service_entry_id IS NOT NULL;

ALTER TABLE vehicles ADD FOREIGN KEY (cover_photo_id, garage_id) REFERENCES photos (id, garage_id)
    ON DELETE SET NULL (cover_photo_id);

-- Storage keys of deleted photos whose files have yet to be removed.
CREATE TABLE deleted_media (
    storage_key text PRIMARY KEY
);

CREATE TYPE shopping_status AS ENUM ('needed', 'ordered', 'picked_up', 'bought');

CREATE TABLE shopping_items (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    part_id uuid,
    name text NOT NULL,
    qty numeric NOT NULL,
    status shopping_status NOT NULL DEFAULT 'needed',
    assignee_id uuid,
    notes text,
    restocked_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3) NOT NULL,
    edited_by uuid NOT NULL,
    revision bigint NOT NULL,
    FOREIGN KEY (part_id, garage_id) REFERENCES parts (id, garage_id) ON DELETE SET NULL (part_id),
    FOREIGN KEY (garage_id, assignee_id) REFERENCES memberships ON DELETE SET NULL (assignee_id)
);
CREATE INDEX ON shopping_items (garage_id, revision);
CREATE INDEX ON shopping_items (part_id) WHERE part_id IS NOT NULL;
CREATE INDEX ON shopping_items (assignee_id) WHERE assignee_id IS NOT NULL;

CREATE TYPE task_priority AS ENUM ('low', 'normal', 'high');

CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    vehicle_id uuid,
    title text NOT NULL,
    notes text,
    priority task_priority NOT NULL,
    assignee_id uuid,
    due_date date,
    due_mileage integer,
    repeat_months integer,
    repeat_mileage integer,
    -- [{ partId, quantity }]
    parts jsonb NOT NULL,
    completed_at timestamptz(3),
    completed_by uuid,
    service_entry_id uuid,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3) NOT NULL,
    edited_by uuid NOT NULL,
    revision bigint NOT NULL,
    FOREIGN KEY (vehicle_id, garage_id) REFERENCES vehicles (id, garage_id) ON DELETE CASCADE,
    FOREIGN KEY (garage_id, assignee_id) REFERENCES memberships ON DELETE SET NULL (assignee_id),
    FOREIGN KEY (service_entry_id, garage_id) REFERENCES service_entries (id, garage_id)
        ON DELETE SET NULL (service_entry_id)
);
CREATE INDEX ON tasks (garage_id, revision);
CREATE INDEX ON tasks (vehicle_id) WHERE vehicle_id IS NOT NULL;
CREATE INDEX ON tasks (assignee_id) WHERE assignee_id IS NOT NULL;
CREATE INDEX ON tasks (service_entry_id) WHERE service_entry_id IS NOT NULL;

CREATE TABLE checklist_templates (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    name text NOT NULL,
    items text[] NOT NULL,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3) NOT NULL,
    edited_by uuid NOT NULL,
    revision bigint NOT NULL,
    UNIQUE (garage_id, id)
);
CREATE INDEX ON checklist_templates (garage_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE checklist_runs (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL,
    template_id uuid,
    vehicle_id uuid NOT NULL,
    name text NOT NULL,
    -- [{ text, done, doneBy, doneAt }]
    items jsonb NOT NULL,
    started_at timestamptz(3) NOT NULL,
    completed_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3) NOT NULL,
    edited_by uuid NOT NULL,
    revision bigint NOT NULL,
    FOREIGN KEY (template_id, garage_id) REFERENCES checklist_templates (id, garage_id)
        ON DELETE SET NULL (template_id),
    FOREIGN KEY (vehicle_id, garage_id) REFERENCES vehicles (id, garage_id) ON DELETE CASCADE
);
CREATE INDEX ON checklist_runs (garage_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON checklist_runs (vehicle_id);
CREATE INDEX ON checklist_runs (template_id) WHERE template_id IS NOT NULL;
