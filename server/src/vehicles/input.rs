use chrono::{Datelike, Utc};
use garde::Validate;
use indexmap::IndexMap;
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::{Map, Value};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{BodyStyle, MileageUnit};
use crate::garage_access::PatchInput;
use crate::validation::{MAX_LIST_LENGTH, deserialize_list, require_rule};
use crate::values::{Mileage, Name, Notes, OptionalName, OptionalText};

const MIN_YEAR: i32 = 1900;
const VIN_LENGTH: usize = 17;

type RaceNumber = OptionalText<4>;

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleInput {
    #[garde(skip)]
    pub id: Option<Uuid>,
    /// From 1900 to next year.
    #[garde(range(min = MIN_YEAR, max = get_max_vehicle_year()))]
    #[schema(minimum = 1900, example = 1999)]
    pub year: i32,
    #[garde(dive)]
    pub make: Name,
    #[garde(dive)]
    pub model: Name,
    #[serde(default)]
    #[garde(dive)]
    pub trim: OptionalName,
    #[serde(default)]
    #[garde(dive)]
    pub nickname: OptionalName,
    /// 17 letters and digits without I, O or Q, after trimming and upper-casing.
    #[serde(default, deserialize_with = "deserialize_vin")]
    #[garde(inner(custom(validate_vin)))]
    pub vin: Option<String>,
    #[serde(default)]
    #[garde(dive)]
    pub chassis_number: OptionalName,
    #[serde(default)]
    #[garde(dive)]
    pub class: OptionalName,
    #[serde(default)]
    #[garde(dive)]
    pub race_number: RaceNumber,
    #[serde(default)]
    #[garde(skip)]
    pub body_style: BodyStyle,
    #[serde(default = "get_default_paint_color")]
    #[garde(custom(validate_color))]
    #[schema(pattern = "^#[0-9A-Fa-f]{6}$", example = "#3D8BE0")]
    pub paint_color: String,
    /// One of the vehicle's photos; any other id is stored as null.
    #[garde(skip)]
    pub cover_photo_id: Option<Uuid>,
    /// A reading, stored as `manualMileage` unless a later reading is stored.
    #[serde(default)]
    #[garde(dive)]
    pub mileage: Mileage,
    /// With `mileage` in a PATCH: the entries that stop counting toward the vehicle's mileage.
    #[serde(default)]
    #[garde(skip)]
    pub excluded_service_entry_ids: Vec<Uuid>,
    #[serde(default)]
    #[garde(skip)]
    pub mileage_unit: MileageUnit,
    #[serde(default, deserialize_with = "deserialize_specs")]
    #[garde(custom(validate_specs))]
    pub specs: IndexMap<String, String>,
    /// The order of the keys of `specs`. Defaults to their order in the object.
    #[serde(default, deserialize_with = "deserialize_list")]
    #[garde(dive)]
    #[schema(max_items = 200)]
    pub spec_order: Vec<Name>,
    #[serde(default)]
    #[garde(dive)]
    pub notes: Notes,
    #[serde(default)]
    #[garde(skip)]
    pub archived: bool,
}

impl PatchInput for VehicleInput {
    const CONFLICT_FREE_FIELDS: &[&str] = &["mileage", "excludedServiceEntryIds"];
}

impl VehicleInput {
    /// Returns the specs that `spec_order` names, in that order, followed by the others.
    pub fn order_specs(&self) -> Map<String, Value> {
        let named_specs =
            self.spec_order.iter().filter_map(|name| self.specs.get_key_value(name.as_str()));
        // A repeated key keeps the position of its first occurrence.
        named_specs
            .chain(&self.specs)
            .map(|(name, value)| (name.clone(), value.as_str().into()))
            .collect()
    }
}

fn get_max_vehicle_year() -> i32 {
    Utc::now().year() + 1
}

fn get_default_paint_color() -> String {
    "#3D8BE0".to_owned()
}

fn deserialize_vin<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Option<String>, D::Error> {
    Ok(OptionalName::deserialize(deserializer)?.as_deref().map(str::to_ascii_uppercase))
}

fn validate_vin(vin: &str, _context: &()) -> garde::Result {
    let is_vin_character = |byte: u8| byte.is_ascii_alphanumeric() && !b"IOQ".contains(&byte);
    require_rule(
        vin.len() == VIN_LENGTH && vin.bytes().all(is_vin_character),
        "must be 17 letters and digits without I, O or Q; use chassisNumber for other formats",
    )
}

fn validate_color(color: &str, _context: &()) -> garde::Result {
    let digits = color.strip_prefix('#').unwrap_or_default();
    require_rule(
        digits.len() == 6 && digits.bytes().all(|byte| byte.is_ascii_hexdigit()),
        "must be #RRGGBB",
    )
}

fn deserialize_specs<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<IndexMap<String, String>, D::Error> {
    let specs = IndexMap::<String, String>::deserialize(deserializer)?;
    let trimmed_specs: IndexMap<String, String> =
        specs.iter().map(|(name, value)| (name.trim().into(), value.trim().into())).collect();
    if trimmed_specs.len() < specs.len() {
        return Err(serde::de::Error::custom("names must be unique after trimming"));
    }
    Ok(trimmed_specs)
}

fn validate_specs(specs: &IndexMap<String, String>, _context: &()) -> garde::Result {
    require_rule(
        specs.len() <= MAX_LIST_LENGTH,
        format_args!("must have at most {MAX_LIST_LENGTH} entries"),
    )?;
    let describe = |part: &str, report: garde::Report| {
        garde::Error::new(format!("each {part} {}", report.to_string().trim_end()))
    };
    for (name, value) in specs {
        Name::from(name.clone()).validate().map_err(|report| describe("name", report))?;
        OptionalName::from(Some(value.clone()))
            .validate()
            .map_err(|report| describe("value", report))?;
    }
    Ok(())
}
