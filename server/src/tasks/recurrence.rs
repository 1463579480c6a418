use uuid::Uuid;

use super::Task;
use crate::values::{CalendarDate, MAX_MILEAGE};

pub struct Recurrence {
    pub repeat_months: Option<i32>,
    pub repeat_mileage: Option<i32>,
}

pub struct NextDue {
    pub due_date: Option<CalendarDate>,
    pub due_mileage: Option<i32>,
}

pub fn is_repeating_task(task: &Task) -> bool {
    task.repeat_months.is_some() || task.repeat_mileage.is_some()
}

/// Deterministic, so two clients that complete the same task offline name the same successor.
pub fn get_successor_id(task_id: Uuid) -> Uuid {
    Uuid::new_v5(&task_id, b"successor")
}

/// The successor's due values, counted from the `date` and `mileage` of a completion.
pub fn calculate_next_due(
    recurrence: Recurrence,
    date: CalendarDate,
    mileage: Option<i32>,
) -> NextDue {
    NextDue {
        due_date: recurrence
            .repeat_months
            .and_then(|months| date.add_months(months.unsigned_abs())),
        due_mileage: mileage
            .zip(recurrence.repeat_mileage)
            .map(|(mileage, interval)| (mileage + interval).min(MAX_MILEAGE)),
    }
}
