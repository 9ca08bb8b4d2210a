const SignInRow = () => null;

export default SignInRow;
