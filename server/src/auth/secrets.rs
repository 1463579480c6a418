//! Random tokens and codes. The database holds only their hashes.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use sha2::{Digest, Sha256};

/// Crockford's base32, which leaves out the letters that look like digits.
const CODE_ALPHABET: &[u8; 32] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH: usize = 8;

pub fn generate_token() -> String {
    URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

pub fn generate_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(CODE_ALPHABET[rand::random_range(0..CODE_ALPHABET.len())]))
        .collect()
}

/// Hashes a code as typed: case, separators and the letters O, I and L do not matter.
pub fn hash_code(code: &str) -> Vec<u8> {
    let normalized_code = code
        .to_uppercase()
        .replace(|character: char| character == '-' || character.is_whitespace(), "")
        .replace('O', "0")
        .replace(['I', 'L'], "1");
    hash_token(&normalized_code)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn code_hash_ignores_case_separators_and_lookalike_letters() {
        assert_eq!(hash_code(" oil7-k2mx "), hash_code("0117K2MX"));
    }

    #[test]
    fn different_codes_have_different_hashes() {
        assert_ne!(hash_code("0117K2MX"), hash_code("0117K2MY"));
    }
}
