//! Turns an upload into an upright JPEG without metadata, and its thumbnail.

use std::fs::File;
use std::io::{Cursor, Read};

use anyhow::ensure;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader, ImageResult, Rgba, RgbaImage};
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::options::DecoderOptions;
use zune_jpeg::{JpegDecoder, JpegScale};

use crate::blocking_pool::BlockingPool;
use crate::error::{ApiError, ApiResult};

const MAX_PIXEL_COUNT: u64 = 50_000_000;
/// That many pixels of 8-bit RGBA. A 16-bit PNG reaches this limit sooner.
const MAX_DECODED_BYTES: u64 = MAX_PIXEL_COUNT * 4;
const MAX_CONCURRENT_IMAGES: usize = 2;
const PHOTO_LONG_EDGE: u32 = 2048;
const THUMBNAIL_LONG_EDGE: u32 = 640;
const JPEG_QUALITY: u8 = 85;

pub struct ProcessedImage {
    pub width: i32,
    pub height: i32,
    pub file: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

pub struct ImageProcessor(BlockingPool);

impl Default for ImageProcessor {
    fn default() -> Self {
        Self(BlockingPool::new(MAX_CONCURRENT_IMAGES))
    }
}

impl ImageProcessor {
    /// A failure to read `upload` is a 500, which clients retry, rather than an invalid image.
    pub async fn process_upload(&self, mut upload: File) -> ApiResult<ProcessedImage> {
        let task = move || {
            let mut bytes = Vec::new();
            upload.read_to_end(&mut bytes)?;
            convert_image(&bytes).map_err(|error| {
                tracing::info!("image rejected: {error:#}");
                ApiError::InvalidImage
            })
        };
        self.0.run_task(task).await?
    }
}

fn convert_image(bytes: &[u8]) -> anyhow::Result<ProcessedImage> {
    let format = image::guess_format(bytes)?;
    let mut decoder = ImageReader::with_format(Cursor::new(bytes), format).into_decoder()?;

    // The header is checked before any pixel is allocated: a 400 KB PNG can hold 400 megapixels.
    let (width, height) = decoder.dimensions();
    ensure!(
        u64::from(width) * u64::from(height) <= MAX_PIXEL_COUNT
            && decoder.total_bytes() <= MAX_DECODED_BYTES,
        "{width} x {height} pixels exceed the decoding limit"
    );
    if format == ImageFormat::Jpeg {
        verify_jpeg(bytes)?;
    }

    let orientation = decoder.orientation()?;
    let mut photo = shrink_image(DynamicImage::from_decoder(decoder)?, PHOTO_LONG_EDGE);
    photo.apply_orientation(orientation);
    let photo = convert_to_opaque_rgb(photo);

    Ok(ProcessedImage {
        width: photo.width().try_into()?,
        height: photo.height().try_into()?,
        file: encode_jpeg(&photo)?,
        thumbnail: encode_jpeg(&shrink_image(photo, THUMBNAIL_LONG_EDGE))?,
    })
}

/// The image crate decodes a truncated JPEG without an error, and fills the missing rows with gray.
fn verify_jpeg(bytes: &[u8]) -> anyhow::Result<()> {
    let options = DecoderOptions::default()
        .set_strict_mode(true)
        .jpeg_set_scale(JpegScale::Eighth)
        .set_max_width(usize::MAX)
        .set_max_height(usize::MAX);
    JpegDecoder::new_with_options(ZCursor::new(bytes), options).decode()?;
    Ok(())
}

fn shrink_image(image: DynamicImage, max_long_edge: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_long_edge {
        return image;
    }
    // Unlike `resize`, this needs no floating-point copy of the source.
    image.thumbnail(max_long_edge, max_long_edge)
}

/// JPEG has no alpha channel, so transparent areas become white.
fn convert_to_opaque_rgb(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image.into_rgb8().into();
    }
    let mut canvas = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    image::imageops::overlay(&mut canvas, &image.into_rgba8(), 0, 0);
    DynamicImage::from(canvas).into_rgb8().into()
}

fn encode_jpeg(image: &DynamicImage) -> ImageResult<Vec<u8>> {
    let mut bytes = Vec::new();
    image.write_with_encoder(JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY))?;
    Ok(bytes)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn read_failure_is_an_internal_error() {
        let directory = tempfile::tempdir().unwrap();
        let write_only_file = File::create(directory.path().join("upload")).unwrap();

        let result = ImageProcessor::default().process_upload(write_only_file).await;

        assert!(matches!(result, Err(ApiError::Internal(_))));
    }
}
