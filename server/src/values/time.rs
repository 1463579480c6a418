use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, SecondsFormat, SubsecRound, Utc};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;

/// Four-digit years keep dates and timestamps sortable as strings.
const YEAR_RANGE: RangeInclusive<i32> = 1900..=9999;

/// An instant at millisecond precision, always written as `YYYY-MM-DDTHH:MM:SS.mmmZ`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, sqlx::Type, ToSchema)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct Timestamp(pub DateTime<Utc>);

impl From<DateTime<Utc>> for Timestamp {
    fn from(instant: DateTime<Utc>) -> Self {
        Self(instant.trunc_subsecs(3))
    }
}

impl TryFrom<String> for Timestamp {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        DateTime::parse_from_rfc3339(&text)
            .ok()
            // Like PostgreSQL, this reads a leap second as the next second, which may be in 10000.
            .and_then(|instant| DateTime::from_timestamp_millis(instant.timestamp_millis()))
            .filter(|instant| YEAR_RANGE.contains(&instant.year()))
            .map(Self::from)
            .ok_or("must be an RFC 3339 timestamp in the years 1900 to 9999")
    }
}

impl Serialize for Timestamp {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&self.0.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

/// A day, `YYYY-MM-DD`, which is the same in every time zone.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, sqlx::Type, ToSchema,
)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct CalendarDate(NaiveDate);

impl CalendarDate {
    /// Clamps to the end of a shorter month. Returns `None` beyond the year 9999.
    pub fn add_months(self, month_count: u32) -> Option<Self> {
        Self::from_date(self.0.checked_add_months(chrono::Months::new(month_count))?)
    }

    fn from_date(date: NaiveDate) -> Option<Self> {
        YEAR_RANGE.contains(&date.year()).then_some(Self(date))
    }
}

impl TryFrom<String> for CalendarDate {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse::<NaiveDate>()
            .ok()
            // chrono also parses signs, spaces and unpadded numbers.
            .filter(|date| date.to_string() == text)
            .and_then(Self::from_date)
            .ok_or("must be a date as YYYY-MM-DD in the years 1900 to 9999")
    }
}
