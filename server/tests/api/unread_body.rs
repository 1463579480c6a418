use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::support::TestGarage;

/// More than the socket buffers hold, so the write fails unless the server reads all of it.
const BODY_BYTES: usize = 32 * 1024 * 1024;

/// Writes a whole upload before reading the response, as a phone's HTTP client does.
async fn fetch_upload_status_line(garage: &TestGarage, access_token: &str) -> String {
    let vehicle_id = garage.add_vehicle().await;
    let part_head = "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n";
    let head = format!(
        "POST /vehicles/{vehicle_id}/photos HTTP/1.1\r\nHost: localhost\r\n\
         Authorization: Bearer {access_token}\r\nContent-Length: {}\r\n\
         Content-Type: multipart/form-data; boundary=b\r\n\r\n{part_head}",
        part_head.len() + BODY_BYTES,
    );
    let mut socket = TcpStream::connect(garage.app.state.config.bind_address).await.unwrap();
    socket.write_all(head.as_bytes()).await.unwrap();
    socket.write_all(&vec![0; BODY_BYTES]).await.unwrap();
    BufReader::new(socket).lines().next_line().await.unwrap().unwrap()
}

#[tokio::test]
async fn upload_with_an_invalid_token_receives_its_401() {
    let garage = TestGarage::start().await;

    assert_eq!(fetch_upload_status_line(&garage, "invalid").await, "HTTP/1.1 401 Unauthorized");
}

#[tokio::test]
async fn oversized_upload_receives_its_413() {
    let garage = TestGarage::start().await;
    let access_token = garage.admin.access_token.as_ref().unwrap();

    let status_line = fetch_upload_status_line(&garage, access_token).await;

    assert_eq!(status_line, "HTTP/1.1 413 Payload Too Large");
}
