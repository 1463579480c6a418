use std::net::{IpAddr, Ipv6Addr};

use axum::http::HeaderMap;

/// The address that a request counts against.
///
/// Each trusted proxy appends its peer to `X-Forwarded-For`, so the client is
/// `trusted_proxy_count` entries from the right. Entries further left are the client's own claims.
pub fn get_client_address(
    peer_address: IpAddr,
    headers: &HeaderMap,
    trusted_proxy_count: usize,
) -> IpAddr {
    let forwarded_address =
        trusted_proxy_count.checked_sub(1).and_then(|index| get_forwarded_address(headers, index));
    mask_interface_id(forwarded_address.unwrap_or(peer_address))
}

fn get_forwarded_address(headers: &HeaderMap, index_from_right: usize) -> Option<IpAddr> {
    let lines = headers.get_all("x-forwarded-for").into_iter();
    let mut entries = lines.flat_map(|line| line.as_bytes().split(|byte| *byte == b','));
    str::from_utf8(entries.nth_back(index_from_right)?).ok()?.trim().parse().ok()
}

/// One IPv6 subscriber controls a whole /64.
fn mask_interface_id(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
        address => address,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_address(forwarded_for: &[&str], trusted_proxy_count: usize) -> String {
        let mut headers = HeaderMap::new();
        for line in forwarded_for {
            headers.append("x-forwarded-for", line.parse().unwrap());
        }
        get_client_address([127, 0, 0, 1].into(), &headers, trusted_proxy_count).to_string()
    }

    #[test]
    fn header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(resolve_address(&["192.0.2.1"], 0), "127.0.0.1");
    }

    #[test]
    fn entries_that_the_client_prepended_are_ignored() {
        assert_eq!(resolve_address(&["192.0.2.1, 192.0.2.2"], 1), "192.0.2.2");
    }

    #[test]
    fn entries_are_counted_across_header_lines() {
        assert_eq!(resolve_address(&["192.0.2.1, 192.0.2.2", "192.0.2.3"], 2), "192.0.2.2");
    }

    #[test]
    fn request_that_bypassed_the_proxy_counts_against_its_peer() {
        assert_eq!(resolve_address(&[], 1), "127.0.0.1");
    }

    #[test]
    fn ipv6_addresses_count_by_their_64_bit_prefix() {
        assert_eq!(resolve_address(&["2001:db8:1:2:3:4:5:6"], 1), "2001:db8:1:2::");
    }

    #[test]
    fn ipv4_mapped_address_counts_as_ipv4() {
        assert_eq!(resolve_address(&["::ffff:192.0.2.1"], 1), "192.0.2.1");
    }
}
