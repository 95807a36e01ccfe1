from pathlib import Path


def read_audio(file_name):
    return (Path(__file__).parents[1] / "fixtures" / "audio" / file_name).read_bytes()


AAC_CLIP = read_audio("aac_3s.m4a")
