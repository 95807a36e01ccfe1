"""Conversion of an uploaded image into a small JPEG without metadata."""

from io import BytesIO

from PIL import Image, ImageOps

from plait.errors.salons import PhotoTooLargeError, UnsupportedPhotoError

MAX_UPLOAD_MEGABYTES = 8
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024
MAX_UPLOAD_MEGAPIXELS = 25
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 82


def encode_photo(content: bytes, max_side_pixels: int) -> bytes:
    """Return `content` as an upright JPEG whose longer side is at most `max_side_pixels`."""
    too_large_error = PhotoTooLargeError(
        max_megabytes=MAX_UPLOAD_MEGABYTES, max_megapixels=MAX_UPLOAD_MEGAPIXELS
    )
    if len(content) > MAX_UPLOAD_BYTES:
        raise too_large_error
    try:
        # `Image.open` parses only the header, so the pixel count is checked before decoding.
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_UPLOAD_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError
            return _convert_to_jpeg(image, (max_side_pixels, max_side_pixels))
    except (Image.DecompressionBombError, MemoryError) as error:
        raise too_large_error from error
    except Exception as error:
        # Pillow has no base error: corrupt input raises OSError, IndexError, struct.error and more.
        raise UnsupportedPhotoError from error


def _convert_to_jpeg(image: Image.Image, max_size: tuple[int, int]) -> bytes:
    image.draft("RGB", max_size)
    ImageOps.exif_transpose(image, in_place=True)
    resized = image.convert("RGBA")
    resized.thumbnail(max_size)
    # A new image inherits no EXIF, XMP, ICC profile or comment, and flattens transparency.
    canvas = Image.new("RGB", resized.size, "white")
    canvas.paste(resized, mask=resized)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
    return output.getvalue()
