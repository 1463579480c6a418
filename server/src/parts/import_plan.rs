//! Decides which rows of a parts import create a part, update one, or are skipped.

use std::collections::{HashMap, HashSet};

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::import::{ImportReport, Row, SkipCode};
use crate::values::{Amount, Count, Name, OptionalName};

/// When a row updates a part, an absent or null cell changes nothing.
#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartRow {
    #[garde(dive)]
    name: Name,
    #[serde(default)]
    #[garde(dive)]
    part_number: OptionalName,
    #[serde(default)]
    #[garde(dive)]
    brand: OptionalName,
    #[serde(default)]
    #[garde(dive)]
    category: OptionalName,
    #[garde(dive)]
    pub qty_on_hand: Option<Count>,
    #[garde(dive)]
    min_qty: Option<Amount>,
    #[garde(dive)]
    unit_cost: Option<Amount>,
    #[serde(default)]
    #[garde(dive)]
    location: OptionalName,
}

/// What to do with a row whose part number the garage already has.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OnDuplicate {
    Update,
    Skip,
}

pub struct NumberedPart {
    pub id: Uuid,
    pub part_number: String,
}

#[derive(Default)]
pub struct PartImportPlan {
    pub creations: Vec<Row<PartRow>>,
    /// Each row's `id` is that of the part to update.
    pub updates: Vec<Row<PartRow>>,
}

pub fn plan_part_import(
    rows: Vec<Row<PartRow>>,
    existing_parts: &[NumberedPart],
    on_duplicate: OnDuplicate,
    report: &mut ImportReport,
) -> PartImportPlan {
    let part_ids_by_key = index_parts_by_number(existing_parts);
    let mut seen_keys = HashSet::new();
    let mut plan = PartImportPlan::default();
    for row in rows {
        let key = row.values.part_number.as_deref().map(get_part_number_key);
        let existing_id = key.as_ref().and_then(|key| part_ids_by_key.get(key));
        let is_repeated = key.is_some_and(|key| !seen_keys.insert(key));
        match (existing_id, on_duplicate) {
            _ if is_repeated => report.skip_row(row.row_number, SkipCode::Repeated),
            (None, _) => plan.creations.push(row),
            (Some(&id), OnDuplicate::Update) => plan.updates.push(Row { id, ..row }),
            (Some(_), OnDuplicate::Skip) => report.skip_row(row.row_number, SkipCode::Exists),
        }
    }
    plan
}

// Lower-cased here rather than in SQL, where the result depends on the database's locale.
fn get_part_number_key(part_number: &str) -> String {
    part_number.to_lowercase()
}

/// Where several parts share a number, the lowest id is the match.
fn index_parts_by_number(parts: &[NumberedPart]) -> HashMap<String, Uuid> {
    let mut part_ids_by_key = HashMap::with_capacity(parts.len());
    for part in parts {
        let id = part_ids_by_key.entry(get_part_number_key(&part.part_number)).or_insert(part.id);
        *id = part.id.min(*id);
    }
    part_ids_by_key
}
