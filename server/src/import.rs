//! What the imports of parts and of service history share: rows that are validated one by one,
//! and the report.

use std::borrow::Cow;
use std::collections::HashSet;
use std::marker::PhantomData;

use garde::Validate;
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::value::RawValue;
use utoipa::openapi::RefOr;
use utoipa::openapi::schema::{AllOfBuilder, ArrayBuilder, Schema};
use utoipa::{PartialSchema, ToSchema};
use uuid::Uuid;

use crate::error::FieldErrors;
use crate::validation::{Input, deserialize_bounded_list, parse_input};
use crate::values::resolve_id;

const MAX_IMPORT_ROWS: usize = 2000;
pub const MAX_IMPORT_BODY_BYTES: usize = 4 * 1024 * 1024;

/// Rows of `T` left unparsed, so that an invalid one is skipped rather than failing the request.
pub struct RawRows<T>(Vec<Box<RawValue>>, PhantomData<T>);

/// A valid row. It serializes to its id and values, for `jsonb_to_recordset`.
#[derive(Serialize)]
pub struct Row<T> {
    pub id: Uuid,
    #[serde(skip)]
    pub row_number: u32,
    #[serde(flatten)]
    pub values: T,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct RowIdentity {
    id: Option<Uuid>,
    /// The row's number in the report. Defaults to its position in `rows`, counted from 1.
    row_number: Option<u32>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportReport {
    pub created_count: usize,
    pub updated_count: usize,
    /// In the order of their row numbers.
    skipped: Vec<SkippedRow>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SkippedRow {
    row_number: u32,
    code: SkipCode,
    /// With the code `invalid`: messages by field.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<BTreeMap<String, String>>)]
    fields: Option<FieldErrors>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SkipCode {
    Invalid,
    /// The garage already has the row's part number or id.
    Exists,
    /// An earlier valid row has the same part number.
    Repeated,
}

impl<'de, T> Deserialize<'de> for RawRows<T> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        Ok(Self(deserialize_bounded_list(deserializer, MAX_IMPORT_ROWS)?, PhantomData))
    }
}

impl<T: Input> RawRows<T> {
    /// Returns the valid rows, and adds the others to `report`.
    pub fn parse_rows(self, report: &mut ImportReport) -> Vec<Row<T>> {
        let mut rows = Vec::with_capacity(self.0.len());
        for (json, position) in self.0.iter().zip(1..) {
            let identity = parse_input::<RowIdentity>(&**json);
            let row_number =
                identity.as_ref().ok().and_then(|row| row.row_number).unwrap_or(position);
            match (identity, parse_input(&**json)) {
                (Ok(identity), Ok(values)) => {
                    rows.push(Row { id: resolve_id(identity.id), row_number, values })
                }
                (Err(fields), _) | (_, Err(fields)) => {
                    report.insert_skipped_row(row_number, SkipCode::Invalid, Some(fields))
                }
            }
        }
        rows
    }
}

impl<T: ToSchema> PartialSchema for RawRows<T> {
    fn schema() -> RefOr<Schema> {
        let row = AllOfBuilder::new().item(RowIdentity::schema()).item(T::schema());
        ArrayBuilder::new().items(row).max_items(Some(MAX_IMPORT_ROWS)).into()
    }
}

impl<T: ToSchema> ToSchema for RawRows<T> {
    fn name() -> Cow<'static, str> {
        format!("{}List", T::name()).into()
    }

    fn schemas(schemas: &mut Vec<(String, RefOr<Schema>)>) {
        T::schemas(schemas);
    }
}

impl ImportReport {
    pub fn skip_row(&mut self, row_number: u32, code: SkipCode) {
        self.insert_skipped_row(row_number, code, None);
    }

    /// Keeps and counts the rows that `ON CONFLICT DO NOTHING` inserted, and skips the others.
    pub fn retain_inserted_rows<T>(&mut self, rows: &mut Vec<Row<T>>, inserted_ids: Vec<Uuid>) {
        let mut unmatched_ids: HashSet<Uuid> = inserted_ids.into_iter().collect();
        for row in rows.extract_if(.., |row| !unmatched_ids.remove(&row.id)) {
            self.skip_row(row.row_number, SkipCode::Exists);
        }
        self.created_count = rows.len();
    }

    fn insert_skipped_row(&mut self, row_number: u32, code: SkipCode, fields: Option<FieldErrors>) {
        let index = self.skipped.partition_point(|row| row.row_number <= row_number);
        self.skipped.insert(index, SkippedRow { row_number, code, fields });
    }
}
