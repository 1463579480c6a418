use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, GrayImage, ImageEncoder, ImageFormat, Luma};
use reqwest::multipart::Form;
use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage, build_upload_form, encode_image};

const MAX_FILE_BYTES: usize = 12 * 1024 * 1024;

/// Big-endian TIFF. An entry is a tag, a type, a count and a value or offset.
#[rustfmt::skip]
const EXIF_WITH_ORIENTATION_6_AND_GPS: &[u8] = &[
    b'M', b'M', 0, 42, 0, 0, 0, 8,
    0, 2,
    0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, 6, 0, 0, // Orientation
    0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38, // GPSInfo
    0, 0, 0, 0,
    0, 1,
    0x00, 0x02, 0, 5, 0, 0, 0, 3, 0, 0, 0, 56, // GPSLatitude
    0, 0, 0, 0,
    0, 0, 0, 36, 0, 0, 0, 1, 0, 0, 0, 35, 0, 0, 0, 1, 0, 0, 0, 3, 0, 0, 0, 1, // 36° 35' 3"
];

/// 4032 x 3024 as stored, white on the left and black on the right.
fn build_rotated_jpeg() -> Vec<u8> {
    let row = [[u8::MAX; 2016], [0; 2016]].concat();
    let image = GrayImage::from_raw(4032, 3024, row.repeat(3024)).unwrap();
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata(EXIF_WITH_ORIENTATION_6_AND_GPS.to_vec()).unwrap();
    image.write_with_encoder(encoder).unwrap();
    bytes
}

fn has_exif(jpeg: &[u8]) -> bool {
    jpeg.windows(6).any(|window| window == b"Exif\0\0")
}

async fn upload_file(garage: &TestGarage, file: Vec<u8>) -> Value {
    let vehicle_id = garage.add_vehicle().await;
    garage.submit_photo(&vehicle_id, build_upload_form(file)).await.expect_status(201)
}

async fn download_image(garage: &TestGarage, path: &str) -> DynamicImage {
    image::load_from_memory_with_format(&garage.download_jpeg(path).await, ImageFormat::Jpeg)
        .unwrap()
}

#[tokio::test]
async fn rotated_photo_is_stored_upright_at_2048_pixels_without_its_position() {
    let garage = TestGarage::start().await;
    let original = build_rotated_jpeg();
    assert!(has_exif(&original));

    let photo = upload_file(&garage, original).await;

    photo.assert_fields(json!({ "width": 1536, "height": 2048 }));
    for (url_field, width, height) in [("url", 1536, 2048), ("thumbnailUrl", 480, 640)] {
        let image = download_image(&garage, photo.text(url_field)).await;
        assert_eq!(image.dimensions(), (width, height));
        assert_eq!((image.get_pixel(0, 0)[0], image.get_pixel(0, height - 1)[0]), (255, 0));
        assert!(!has_exif(&garage.download_jpeg(photo.text(url_field)).await));
    }
}

#[tokio::test]
async fn transparent_png_and_webp_become_jpeg_on_white_at_their_own_size() {
    let garage = TestGarage::start().await;

    for format in [ImageFormat::Png, ImageFormat::WebP] {
        let photo =
            upload_file(&garage, encode_image(&DynamicImage::new_rgba8(16, 8), format)).await;

        let image = download_image(&garage, photo.text("url")).await;
        assert_eq!((image.dimensions(), image.get_pixel(0, 0).0), ((16, 8), [255; 4]));
    }
}

#[tokio::test]
async fn extreme_aspect_ratio_keeps_one_row() {
    let garage = TestGarage::start().await;

    let file = encode_image(&DynamicImage::new_luma8(100_000, 1), ImageFormat::Png);

    upload_file(&garage, file).await.assert_fields(json!({ "width": 2048, "height": 1 }));
}

#[tokio::test]
async fn corrupt_files_are_refused_and_leave_nothing() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    let pattern = GrayImage::from_fn(128, 128, |x, y| Luma([(x * y % 251) as u8])).into();
    let encode_first_half = |format| {
        let bytes = encode_image(&pattern, format);
        bytes[..bytes.len() / 2].to_vec()
    };

    for (name, file) in [
        ("empty file", Vec::new()),
        ("SVG", b"<svg xmlns='http://www.w3.org/2000/svg'/>".to_vec()),
        ("truncated PNG", encode_first_half(ImageFormat::Png)),
        ("truncated WebP", encode_first_half(ImageFormat::WebP)),
        ("truncated JPEG", encode_first_half(ImageFormat::Jpeg)),
    ] {
        let response = garage.submit_photo(&vehicle_id, build_upload_form(file)).await;

        assert_eq!(response.body["error"]["code"], "invalid_image", "{name}");
    }
    assert_eq!(garage.app.count_rows("photos").await, 0);
    assert!(garage.app.list_media_files().is_empty());
}

#[tokio::test]
async fn file_may_have_12_mb_and_no_more() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;

    for (byte_count, expected_status) in [(MAX_FILE_BYTES, 201), (MAX_FILE_BYTES + 1, 413)] {
        let mut file = encode_image(&DynamicImage::new_rgb8(8, 6), ImageFormat::Png);
        file.append(&mut vec![0; byte_count - file.len()]);

        garage
            .submit_photo(&vehicle_id, build_upload_form(file))
            .await
            .expect_status(expected_status);
    }
    assert_eq!(garage.app.list_media_files().len(), 2);
}

#[tokio::test]
async fn form_without_a_file_names_the_field() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;

    let response = garage.submit_photo(&vehicle_id, Form::new().text("caption", "Turn 5")).await;

    response.expect_invalid_fields(&["file"]);
}
