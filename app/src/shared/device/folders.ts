import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

// Android refuses to delete what is missing and to make what exists.

export const removePath = async (path: string): Promise<void> => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

export const ensureFolder = async (path: string): Promise<void> => {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
};
