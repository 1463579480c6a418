use indexmap::IndexMap;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::NewMovement;
use crate::service_parts::ServicePart;

pub fn is_part_needed(qty_on_hand: Decimal, min_qty: Decimal) -> bool {
    qty_on_hand < min_qty
}

/// The quantity that brings a part up to its minimum; zero when it is not needed.
pub fn get_shortage(qty_on_hand: Decimal, min_qty: Decimal) -> Decimal {
    (min_qty - qty_on_hand).max(Decimal::ZERO).normalize()
}

/// Returns the nonzero delta of each inventory part when `previous_parts` are replaced by
/// `next_parts`. This covers adding, editing, relinking and deleting.
pub fn calculate_stock_deltas(
    previous_parts: &[ServicePart],
    next_parts: &[ServicePart],
) -> Vec<NewMovement> {
    let returned = previous_parts.iter().map(|part| (part, part.quantity));
    let taken = next_parts.iter().map(|part| (part, -part.quantity));
    let mut deltas_by_part_id = IndexMap::<Uuid, Decimal>::new();
    for (service_part, delta) in returned.chain(taken) {
        if let Some(part_id) = service_part.part_id
            && service_part.is_from_stock
        {
            *deltas_by_part_id.entry(part_id).or_default() += delta;
        }
    }
    deltas_by_part_id
        .into_iter()
        .filter(|(_, delta)| !delta.is_zero())
        .map(|(part_id, delta)| NewMovement::from_delta(part_id, delta.normalize()))
        .collect()
}
