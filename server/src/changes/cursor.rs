use std::fmt;

use uuid::Uuid;

/// A position in a garage's history. Clients treat its text, `<epoch>.<revision>`, as opaque.
#[derive(Clone, Copy, PartialEq)]
pub struct Cursor {
    pub epoch: Uuid,
    pub revision: i64,
}

impl Cursor {
    pub fn parse(text: &str) -> Option<Self> {
        let (epoch, revision) = text.split_once('.')?;
        Some(Self { epoch: epoch.parse().ok()?, revision: revision.parse().ok()? })
    }

    /// False for a cursor from another epoch or ahead of `current`, as after a restored backup.
    pub fn is_in_history_of(self, current: Self) -> bool {
        self.epoch == current.epoch && self.revision <= current.revision
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{}.{}", self.epoch.simple(), self.revision)
    }
}
